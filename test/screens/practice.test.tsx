import { fireEvent, screen } from "@testing-library/react-native";
import { FIXTURE_SOURCE, getEntryRef } from "@/test/fixtures/dictionary-source";
import { createSchedule } from "@/test/support/practice-schedules";
import {
  advanceTime,
  launchApp,
  listAlerts,
  listAnnouncements,
  pressControl,
} from "@/test/support/render-app";

async function startRound(favorites, faults) {
  const device = await launchApp({ url: "/practice", favorites, faults });
  await pressControl("Start round");
  return device;
}

async function gradeCard(grade) {
  await pressControl("Show answer");
  await pressControl(new RegExp(`^${grade}, `));
}

async function getSchedule({ userDataRepo }, headword) {
  return (await userDataRepo.getFavorite(getEntryRef(headword))).schedule;
}

const CARD_DUE_TOMORROW = { headword: "urbo", schedule: createSchedule("2026-03-05T18:00") };

describe("due words", () => {
  test("the card on Favorites counts the due words and opens Practice", async () => {
    await launchApp({ url: "/favorites", favorites: ["kato", "muso", CARD_DUE_TOMORROW] });
    expect(screen.getByText("2 words to review today")).toBeOnTheScreen();
    await pressControl("Start");
    await pressControl("Start round");
    expect(screen.getByText("1 of 2")).toBeOnTheScreen();
  });

  test("with nothing due, gives the next due time and offers Practice anyway", async () => {
    await launchApp({ url: "/practice", favorites: [CARD_DUE_TOMORROW] });
    expect(screen.getByText("Nothing is due")).toBeOnTheScreen();
    expect(screen.getByText("Next review tomorrow.")).toBeOnTheScreen();
    await pressControl("Practice anyway");
    expect(screen.getByText("urbo")).toBeOnTheScreen();
  });

  test("a word becomes due at local midnight while Favorites is open", async () => {
    jest.setSystemTime(new Date("2026-03-04T23:59:45"));
    await launchApp({ url: "/favorites", favorites: [CARD_DUE_TOMORROW] });
    expect(screen.getByText("Next review tomorrow")).toBeOnTheScreen();
    await advanceTime(60_000);
    expect(screen.getByText("1 word to review today")).toBeOnTheScreen();
  });

  test("a round takes 20 of 21 due words", async () => {
    await startRound(FIXTURE_SOURCE.entries.slice(0, 21).map(({ headword }) => headword));
    expect(screen.getByText("1 of 20")).toBeOnTheScreen();
  });
});

describe("flashcard", () => {
  test("the front shows the word without its senses or grades", async () => {
    await startRound(["lernejo"]);
    expect(screen.getByText("lernejo")).toBeOnTheScreen();
    expect(screen.queryByText(/school|Good/)).toBeNull();
  });

  test("the back shows and announces the answer, with its parts and four grades", async () => {
    await startRound(["malsana"]);
    await pressControl("Show answer");
    expect(screen.getByText("sick, ill")).toBeOnTheScreen();
    expect(screen.getByText(/^opposite \+ healthy/)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^(Again|Hard|Good|Easy), next in /)).toHaveLength(4);
    expect(listAnnouncements()).toEqual(["malsana", "sick, ill"]);
  });

  test("EN → EO asks for the Esperanto word", async () => {
    await launchApp({ url: "/practice", favorites: ["lernejo"] });
    await pressControl("EN → EO", "radio");
    await pressControl("Start round");
    expect(screen.getByText("school")).toBeOnTheScreen();
    expect(screen.queryByLabelText("lernejo")).toBeNull();
    await pressControl("Show answer");
    expect(screen.getByLabelText("lernejo")).toBeOnTheScreen();
  });
});

describe("grading", () => {
  test("stores the interval that the grade button shows", async () => {
    const device = await startRound(["kato"]);
    await pressControl("Show answer");
    await pressControl("Good, next in 10 min");
    const { dueAt, reviewedAt } = await getSchedule(device, "kato");
    expect(new Date(dueAt) - new Date(reviewedAt)).toBe(10 * 60_000);
  });

  test("keeps a grade when the round is left early", async () => {
    await launchApp({ url: "/favorites", favorites: ["kato", "muso"] });
    await pressControl("Start");
    await pressControl("Start round");
    await gradeCard("Easy");
    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 50 });
    await pressControl("Back");
    expect(screen.getByText("1 word to review today")).toBeOnTheScreen();
  });

  test("a double tap on Show answer does not grade the card", async () => {
    const device = await startRound(["kato"]);
    fireEvent.press(screen.getByLabelText("Show answer"));
    await advanceTime(150);
    await pressControl(/^Good, /);
    expect(await getSchedule(device, "kato")).toBeNull();
  });

  test("a failed write keeps the card revealed until its grade is stored", async () => {
    const { faults } = await startRound(["kato", "muso"], { write: true });
    await gradeCard("Good");
    expect(listAlerts()).toEqual(["Couldn’t save this grade. Try again."]);
    expect(screen.getByText("1 of 2")).toBeOnTheScreen();
    faults.write = false;
    await pressControl(/^Good, /);
    expect(screen.getByText("2 of 2")).toBeOnTheScreen();
  });
});

describe("summary", () => {
  test("counts the remembered words and lists each grade", async () => {
    await startRound(["kato", "muso"]);
    await gradeCard("Again");
    await gradeCard("Hard");
    expect(screen.getByText("You remembered 1 of 2 words.")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^muso, .*Again$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^kato, .*Hard$/)).toBeOnTheScreen();
  });

  test.each([
    ["Keep going", "Next review in 10 minutes."],
    ["Done", "Try a search"],
  ])("%s leads to “%s”", async (label, expectedText) => {
    await startRound(["kato"]);
    await gradeCard("Good");
    await pressControl(label);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("stays open when a double tap on the last grade hits Done", async () => {
    await startRound(["kato"]);
    await pressControl("Show answer");
    fireEvent.press(screen.getByLabelText(/^Good, /));
    await advanceTime(150);
    await pressControl("Done");
    expect(screen.getByText("Round complete")).toBeOnTheScreen();
  });
});
