import { screen } from "@testing-library/react-native";
import { listRecentRootIds } from "@/src/lib/stores/recent-roots";
import { getEntryRef, getRootId } from "@/test/fixtures/dictionary-source";
import {
  launchApp,
  listAlerts,
  listShownHeadwords,
  pressControl,
  pressEntryRow,
} from "@/test/support/render-app";

describe("Root Family", () => {
  const FAMILY_URL = `/root/${getRootId("san")}`;

  test("leads from sana to its relatives and opens one", async () => {
    await launchApp({ url: `/entry/${getEntryRef("sana")}` });
    await pressControl("Root family (7 words), san-");
    expect(listShownHeadwords()).toEqual(expect.arrayContaining(["sano", "malsana"]));
    await pressEntryRow("malsana");
    expect(screen.getByRole("heading", { name: "malsana" })).toBeOnTheScreen();
  });

  test("groups the words by part of speech, common words first", async () => {
    await launchApp({ url: FAMILY_URL });
    const headings = screen.getAllByText(/^(Nouns|Verbs|Adjectives|Adverbs)$/);
    expect(headings.map(({ props }) => props.children)).toEqual(["Nouns", "Verbs", "Adjectives"]);
    expect(listShownHeadwords().join(" ")).toBe(
      "sano malsanulo malsanulejo sanigi resaniĝi sana malsana",
    );
  });

  test("lists and counts a custom entry by its link, whatever its spelling", async () => {
    await launchApp({
      url: `/entry/${getEntryRef("kato")}`,
      customEntries: [{ eo: "memeo", rootId: getRootId("kat") }, { eo: "katido" }],
    });
    await pressControl("Root family (2 words), kat-");
    expect(listShownHeadwords()).toEqual(["memeo", "kato"]);
    expect(screen.getByText(/2 words/)).toBeOnTheScreen();
  });

  test("is linked from a custom entry", async () => {
    await launchApp({ url: "/custom", customEntries: [{ eo: "memeo", rootId: getRootId("kat") }] });
    await pressEntryRow("memeo");
    expect(screen.getByLabelText("Root family (2 words), kat-")).toBeOnTheScreen();
  });

  test("does not record the root while history is off", async () => {
    const { adapters } = await launchApp({ url: FAMILY_URL, settings: { historyEnabled: false } });
    expect(listShownHeadwords()).toContain("sano");
    expect(await listRecentRootIds(adapters.storage)).toEqual([]);
  });

  test("still lists the words when recording the root fails", async () => {
    const { faults } = await launchApp({ url: `/entry/${getEntryRef("kato")}` });
    faults.storageWrite = true;
    await pressControl("Root family (1 word), kat-");
    expect(listShownHeadwords()).toEqual(["kato"]);
    expect(listAlerts()).toEqual(["Couldn’t save this root to your history. Try again."]);
  });
});

describe("Conjugation", () => {
  const FORM_ENDINGS = `i as is os us u anta anto ante inta into inte onta onto onte
    ata ato ate ita ito ite ota oto ote`.split(/\s+/);

  function listShownEndings(stem) {
    return screen
      .getAllByRole("group", { name: new RegExp(`^${stem}`) })
      .map(({ props }) => props["aria-label"].slice(stem.length));
  }

  test("shows the 6 forms and the 18 participles of manĝi", async () => {
    await launchApp({ url: `/entry/${getEntryRef("manĝi")}` });
    await pressControl("Conjugation");
    expect(listShownEndings("manĝ")).toEqual(FORM_ENDINGS);
    expect(screen.getByText("What the forms mean")).toBeOnTheScreen();
  });

  test("conjugates a custom verb with an unknown root", async () => {
    await launchApp({ url: "/custom", customEntries: [{ eo: "gugli", en: ["to google"] }] });
    await pressEntryRow("gugli");
    await pressControl("Conjugation");
    expect(listShownEndings("gugl")).toEqual(FORM_ENDINGS);
  });

  test.each([
    ["iri", "takes no object", 1],
    ["resaniĝi", "takes no object", 1],
    ["manĝi", "takes an object", 0],
  ])("%s %s and has %i note on its passive forms", async (verb, label, expectedNoteCount) => {
    await launchApp({ url: `/conjugation/${getEntryRef(verb)}` });
    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.queryAllByText(/aren’t normally used/)).toHaveLength(expectedNoteCount);
  });
});
