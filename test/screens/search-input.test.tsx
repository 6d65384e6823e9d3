import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { getEntryRef } from "@/test/fixtures/dictionary-source";
import {
  advanceTime,
  launchApp,
  listShownHeadwords,
  navigateTo,
  pressControl,
  replaceFieldText,
  restartApp,
  SEARCH_FIELD_LABEL,
  typeIntoField,
} from "@/test/support/render-app";
import { suspendReads } from "@/test/support/seeded-device";
import { createTestDevice } from "@/test/support/test-device";

function getSearchField() {
  return screen.getByLabelText(SEARCH_FIELD_LABEL);
}

describe("conversion", () => {
  test("shows ĉefo in the field and as the top result for cxefo", async () => {
    await launchApp();
    await typeIntoField(SEARCH_FIELD_LABEL, "cxefo");
    expect(getSearchField()).toHaveDisplayValue("ĉefo");
    expect(listShownHeadwords()[0]).toBe("ĉefo");
  });

  test.each(["EN → EO", "Merged"])("keeps church typed key by key in %s mode", async (mode) => {
    await launchApp();
    await pressControl(mode, "radio");
    await typeIntoField(SEARCH_FIELD_LABEL, "church");
    expect(getSearchField()).toHaveDisplayValue("church");
    expect(listShownHeadwords().sort()).toEqual(["eklezio", "preĝejo"]);
  });

  test.each([
    ["auto", "ĉefo ŝipo"],
    ["x", "ĉefo shipo"],
    ["h", "cxefo ŝipo"],
    ["off", "cxefo shipo"],
  ])("with conversion %s, shows cxefo shipo as %s", async (conversion, expectedText) => {
    await launchApp({ settings: { conversion } });
    await typeIntoField(SEARCH_FIELD_LABEL, "cxefo shipo");
    expect(getSearchField()).toHaveDisplayValue(expectedText);
  });

  test("restores the keystrokes when the mode changes to EN → EO", async () => {
    await launchApp();
    await typeIntoField(SEARCH_FIELD_LABEL, "cxefo");
    await pressControl("EN → EO", "radio");
    expect(getSearchField()).toHaveDisplayValue("cxefo");
  });
});

describe("typing", () => {
  test("searches 120 ms after the last keystroke", async () => {
    await launchApp();
    fireEvent.changeText(getSearchField(), "ka");
    await advanceTime(100);
    fireEvent.changeText(getSearchField(), "kat");
    await advanceTime(119);
    expect(listShownHeadwords()).toEqual([]);
    await advanceTime(1);
    expect(listShownHeadwords()).toEqual(["kato"]);
  });

  test("re-renders a result row when its match changes and not for a keystroke", async () => {
    // Each render gives the row a new props object.
    const getRowProps = () => screen.getByLabelText(/^hundo, /).props;
    await launchApp({ url: "/search?q=do" });
    const initialProps = getRowProps();
    fireEvent.changeText(getSearchField(), "dog");
    await advanceTime(0);
    expect(getRowProps()).toBe(initialProps);
    await advanceTime();
    expect(getRowProps()).not.toBe(initialProps);
  });

  test("keeps the previous results while the next ones load", async () => {
    const device = await launchApp({ url: "/search?q=kato" });
    const resumeReads = suspendReads(device);
    await replaceFieldText(SEARCH_FIELD_LABEL, "muso");
    expect(listShownHeadwords()).toEqual(["kato"]);
    resumeReads();
    await advanceTime();
    expect(listShownHeadwords()).toEqual(["muso"]);
  });

  test("ignores a reply that arrives after the reply to a newer query", async () => {
    const device = await launchApp();
    const resumeReads = suspendReads(device);
    await replaceFieldText(SEARCH_FIELD_LABEL, "muso");
    // A query without letters needs no read, so its reply arrives first.
    await replaceFieldText(SEARCH_FIELD_LABEL, "?");
    expect(screen.getByText("No matches")).toBeOnTheScreen();
    resumeReads();
    await advanceTime();
    expect(screen.getByText("No matches")).toBeOnTheScreen();
    expect(listShownHeadwords()).toEqual([]);
  });

  test("returns to the examples when the field is cleared", async () => {
    await launchApp({ url: "/search?q=kato" });
    await pressControl("Clear search");
    expect(getSearchField()).toHaveDisplayValue("");
    expect(screen.getByText("Try a search")).toBeOnTheScreen();
  });
});

describe("empty query", () => {
  test("searches for a tapped example", async () => {
    await launchApp();
    await pressControl("cxefo");
    expect(getSearchField()).toHaveDisplayValue("ĉefo");
    expect(listShownHeadwords()).toEqual(["ĉefo"]);
  });

  test("lists the 10 most recent words, each once, in place of the examples", async () => {
    const headwords = "hundo kato muso sano urbo arko sako koro amo bela iri".split(" ");
    await launchApp({ history: ["hundo", ...headwords] });
    expect(listShownHeadwords()).toEqual(headwords.slice(0, 10));
    expect(screen.queryByText("Try a search")).toBeNull();
  });
});

describe("word of the day", () => {
  const CARD_LABEL = /^Word of the day: ([^,]+),/;

  function getWordOfTheDay() {
    return CARD_LABEL.exec(screen.getByLabelText(CARD_LABEL).props.accessibilityLabel)[1];
  }

  test("opens its entry", async () => {
    await launchApp();
    const headword = getWordOfTheDay();
    await pressControl(CARD_LABEL);
    expect(screen).toHavePathname(`/entry/${getEntryRef(headword)}`);
  });

  test("is the same at the start and at the end of a local day", async () => {
    jest.setSystemTime(new Date("2026-03-04T00:01:00"));
    const device = await launchApp();
    const headword = getWordOfTheDay();
    jest.setSystemTime(new Date("2026-03-04T23:59:00"));
    await restartApp(device);
    expect(getWordOfTheDay()).toBe(headword);
  });

  test("changes at local midnight while Search is open", async () => {
    jest.setSystemTime(new Date("2026-03-04T23:59:45"));
    await launchApp();
    const headword = getWordOfTheDay();
    await advanceTime(60_000);
    expect(getWordOfTheDay()).not.toBe(headword);
  });
});

describe("links and shared text", () => {
  async function launchWithSharedText(text) {
    const device = await createTestDevice();
    device.adapters.sharing.takeIncomingText.mockReturnValueOnce(text);
    await launchApp({ device, url: "/shared-text" });
  }

  test("a search link closes the open screens and shows the results", async () => {
    await launchApp({ url: "/settings" });
    await navigateTo("/search?q=cxefo");
    expect(getSearchField()).toHaveDisplayValue("ĉefo");
    expect(listShownHeadwords()).toEqual(["ĉefo"]);
    expect(router.canGoBack()).toBe(false);
  });

  test("a search link is truncated to the 200 characters of the field", async () => {
    await launchApp({ url: `/search?q=${"a".repeat(201)}` });
    expect(getSearchField()).toHaveDisplayValue("a".repeat(200));
  });

  test("one shared word opens Search", async () => {
    await launchWithSharedText(" katojn\n");
    expect(getSearchField()).toHaveDisplayValue("katojn");
    expect(listShownHeadwords()).toEqual(["kato"]);
  });

  test("several shared words open the Reader above Search", async () => {
    await launchWithSharedText("Mi vidis katojn.");
    expect(screen.getByRole("link", { name: "vidis" })).toBeOnTheScreen();
    await pressControl("Back");
    expect(getSearchField()).toHaveDisplayValue("");
  });

  test("a share without text opens an empty Search", async () => {
    await launchWithSharedText("");
    expect(screen.getByText("Try a search")).toBeOnTheScreen();
  });
});
