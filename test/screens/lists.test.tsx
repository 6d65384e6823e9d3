import { screen } from "@testing-library/react-native";
import { listRecentRootIds, recordRecentRoot } from "@/src/lib/stores/recent-roots";
import { getEntryRef, getRootId } from "@/test/fixtures/dictionary-source";
import { createSchedule } from "@/test/support/practice-schedules";
import {
  launchApp,
  listAlerts,
  listAnnouncements,
  listShownHeadwords,
  pressControl,
  pressEntryRow,
  removeEntryRow,
  replaceFieldText,
  TAB_ROLE,
} from "@/test/support/render-app";

describe.each([
  {
    collection: "favorites",
    listStoredItems: (userDataRepo) => userDataRepo.listFavorites(),
    emptyText: "Tap the star on any word to save it here.",
    removedItem: { headword: "kato", schedule: createSchedule("2026-03-09T12:00") },
  },
  {
    collection: "history",
    listStoredItems: (userDataRepo) => userDataRepo.listHistory(),
    emptyText: "Words you open will appear here.",
    removedItem: { headword: "kato", query: "cat" },
  },
])("$collection", ({ collection, listStoredItems, emptyText, removedItem }) => {
  const HEADWORDS = ["muso", "kato", "urbo"];
  const FAILURE_ALERT = `Couldn’t update your ${collection}. Try again.`;

  function launchWithItems(items = ["muso", removedItem, "urbo"]) {
    return launchApp({ url: `/${collection}`, [collection]: items });
  }

  test("lists newest first", async () => {
    await launchWithItems();
    expect(listShownHeadwords()).toEqual(HEADWORDS);
  });

  test("hides a reference that does not resolve, without deleting it", async () => {
    const { userDataRepo } = await launchWithItems(["muso", { entryRef: "d:999999" }]);
    expect(listShownHeadwords()).toEqual(["muso"]);
    expect(await listStoredItems(userDataRepo)).toHaveLength(2);
  });

  test("removes a row with haptic feedback and an announcement", async () => {
    const { adapters } = await launchWithItems();
    await removeEntryRow("kato");
    expect(listShownHeadwords()).toEqual(["muso", "urbo"]);
    expect(adapters.triggerHaptic).toHaveBeenCalledTimes(1);
    expect(listAnnouncements()).toEqual(["Removed “kato”"]);
  });

  test("restores every stored field of a removed row on Undo", async () => {
    const { userDataRepo } = await launchWithItems();
    const initialItems = await listStoredItems(userDataRepo);
    await removeEntryRow("kato");
    await pressControl("Undo");
    expect(listShownHeadwords()).toEqual(HEADWORDS);
    expect(await listStoredItems(userDataRepo)).toEqual(initialItems);
  });

  test("keeps a row whose removal fails", async () => {
    const { faults } = await launchWithItems();
    faults.write = true;
    await removeEntryRow("kato");
    expect(listAlerts()).toEqual([FAILURE_ALERT]);
    expect(listShownHeadwords()).toEqual(HEADWORDS);
  });

  test("does not show a row whose Undo fails", async () => {
    const { faults } = await launchWithItems();
    await removeEntryRow("kato");
    faults.write = true;
    await pressControl("Undo");
    expect(listAlerts()).toEqual([FAILURE_ALERT]);
    expect(listShownHeadwords()).toEqual(["muso", "urbo"]);
  });

  test("shows the empty state after Clear all is confirmed", async () => {
    const { userDataRepo } = await launchWithItems();
    await pressControl("Clear all");
    expect(await listStoredItems(userDataRepo)).toHaveLength(3);
    await pressControl("Clear all");
    expect(screen.getByText(emptyText)).toBeOnTheScreen();
    expect(screen.queryByText("Clear all")).toBeNull();
  });

  test("keeps the rows when Clear all is canceled", async () => {
    await launchWithItems();
    await pressControl("Clear all");
    expect(listAnnouncements()).toEqual([`Clear all ${collection}?`]);
    await pressControl("Cancel");
    expect(listShownHeadwords()).toEqual(HEADWORDS);
  });

  test("keeps the rows when Clear all fails", async () => {
    const { faults } = await launchWithItems();
    faults.write = true;
    await pressControl("Clear all");
    await pressControl("Clear all");
    expect(listAlerts()).toEqual([expect.stringMatching(`^Couldn’t \\w+ your ${collection}`)]);
    expect(listShownHeadwords()).toEqual(HEADWORDS);
  });
});

describe("history rules", () => {
  test("groups the items by local day and shows their times", async () => {
    const viewedAt = new Date("2026-03-03T23:30").toISOString();
    await launchApp({ url: "/history", history: ["kato", { headword: "muso", viewedAt }] });
    expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Yesterday" })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^muso, /)).toHaveTextContent(/23:30/);
  });

  test.each([
    { time: "14:55:30", expectedHeadwords: ["muso", "kato"] },
    { time: "14:54:30", expectedHeadwords: ["muso", "kato", "muso"] },
  ])("lists $expectedHeadwords after muso from $time is reopened at 15:00", async (row) => {
    const viewedAt = new Date(`2026-03-04T${row.time}`).toISOString();
    await launchApp({ url: "/history", history: ["kato", { headword: "muso", viewedAt }] });
    await pressEntryRow("muso");
    await pressControl("Back");
    expect(listShownHeadwords()).toEqual(row.expectedHeadwords);
  });

  test("keeps existing items and records nothing while history is off", async () => {
    const settings = { historyEnabled: false };
    await launchApp({ url: "/favorites", favorites: ["muso"], history: ["kato"], settings });
    await pressEntryRow("muso");
    await pressControl("Back");
    await pressControl("History", TAB_ROLE);
    expect(listShownHeadwords()).toEqual(["kato"]);
    expect(screen.getByText(/^History is off/)).toBeOnTheScreen();
  });

  test("records again after Turn on", async () => {
    const settings = { historyEnabled: false };
    const { userDataRepo } = await launchApp({ url: "/history", favorites: ["muso"], settings });
    await pressControl("Turn on");
    expect(screen.queryByText(/^History is off/)).toBeNull();
    await pressControl("Favorites", TAB_ROLE);
    await pressEntryRow("muso");
    expect(await userDataRepo.listHistory()).toMatchObject([{ entryRef: getEntryRef("muso") }]);
  });

  test("clears the recently opened roots with the history", async () => {
    const { adapters } = await launchApp({ url: "/history", history: ["kato"] });
    await recordRecentRoot(adapters.storage, getRootId("kat"));
    await pressControl("Clear all");
    await pressControl("Clear all");
    expect(await listRecentRootIds(adapters.storage)).toEqual([]);
  });
});

describe("a change shows on every open screen", () => {
  const TAB_LABELS = ["Search", "Favorites", "History", "Custom"];

  async function listHeadwordsByTab() {
    const headwordsByTab = {};
    for (const label of TAB_LABELS) {
      await pressControl(label, TAB_ROLE);
      headwordsByTab[label] = listShownHeadwords();
    }
    return headwordsByTab;
  }

  /** Mounts all four tabs, each listing memeo, then opens memeo. */
  async function openEntryAboveAllTabs() {
    await launchApp({ customEntries: [{ eo: "memeo" }], favorites: ["memeo"], history: ["memeo"] });
    await listHeadwordsByTab();
    await pressEntryRow("memeo");
  }

  test("a deleted custom entry leaves all four tabs", async () => {
    await openEntryAboveAllTabs();
    await pressControl("Delete");
    await pressControl("Delete");
    expect(Object.values(await listHeadwordsByTab())).toEqual([[], [], [], []]);
  });

  test("an edited headword changes on all four tabs", async () => {
    await openEntryAboveAllTabs();
    await pressControl("Edit");
    await replaceFieldText("Esperanto word", "memo");
    await pressControl("Save");
    expect(Object.values(await listHeadwordsByTab())).toEqual(Array(4).fill(["memo"]));
  });

  test("an unstarred word leaves Favorites only", async () => {
    await openEntryAboveAllTabs();
    await pressControl("Remove from favorites");
    await pressControl("Back");
    expect(await listHeadwordsByTab()).toMatchObject({ Favorites: [], History: ["memeo"] });
  });

  test("an opened word joins Recent and History", async () => {
    await launchApp({ customEntries: [{ eo: "memeo" }] });
    await listHeadwordsByTab();
    await pressEntryRow("memeo");
    await pressControl("Back");
    expect(await listHeadwordsByTab()).toMatchObject({ Search: ["memeo"], History: ["memeo"] });
  });
});
