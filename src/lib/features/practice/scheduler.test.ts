import { createSchedule } from "@/test/support/practice-schedules";
import { applyGrade, GRADES, listDueCards, selectRound } from "./scheduler";

const NOW = new Date("2026-03-04T15:00");

function createCard(entryRef, schedule = null, addedAt = "2026-01-01T12:00:00.000Z") {
  return { entryRef, schedule, addedAt };
}

function listRoundEntryRefs(cards) {
  return selectRound(cards, NOW).map(({ entryRef }) => entryRef);
}

describe("applyGrade", () => {
  test.each([
    ["new", null],
    ["learned", createSchedule("2026-03-04T15:00")],
  ])("gives a %s card a longer interval for each better grade", (_, schedule) => {
    const dueTimes = GRADES.map((grade) => applyGrade(schedule, grade, NOW).dueAt);
    const times = [NOW.toISOString(), ...dueTimes];
    expect(times).toEqual([...new Set(times)].sort());
  });

  test("moves a new card to review after two Good grades", () => {
    const firstSchedule = applyGrade(null, "Good", NOW);
    const secondSchedule = applyGrade(firstSchedule, "Good", new Date(firstSchedule.dueAt));
    expect(firstSchedule).toMatchObject({ state: "learning", reviewedAt: NOW.toISOString() });
    expect(secondSchedule).toMatchObject({ state: "review", reviewCount: 2 });
  });

  test("lengthens the interval of a remembered card", () => {
    const schedule = createSchedule("2026-03-04T15:00");
    expect(applyGrade(schedule, "Good", NOW).scheduledDays).toBeGreaterThan(schedule.scheduledDays);
  });

  test("counts a lapse and repeats a forgotten card in 10 minutes", () => {
    const schedule = createSchedule("2026-03-04T15:00", { lapseCount: 1 });
    expect(applyGrade(schedule, "Again", NOW)).toMatchObject({
      state: "relearning",
      lapseCount: 2,
      dueAt: new Date("2026-03-04T15:10").toISOString(),
    });
  });

  test("grades a card whose last review is in the future after the clock is set back", () => {
    const schedule = applyGrade(createSchedule("2027-01-01T12:00"), "Good", NOW);
    expect(schedule).toMatchObject({ reviewedAt: NOW.toISOString(), reviewCount: 4 });
  });
});

describe("listDueCards", () => {
  test("includes a card that was never graded", () => {
    expect(listDueCards([createCard("d:1")], NOW)).toHaveLength(1);
  });

  test.each([
    ["review", "2026-03-05T21:00", "2026-03-05T00:00"],
    // Daylight saving time starts on this day in the time zone of the tests.
    ["review", "2026-03-08T21:00", "2026-03-08T00:00"],
    ["learning", "2026-03-05T00:05", "2026-03-05T00:05"],
    ["relearning", "2026-03-05T21:00", "2026-03-05T21:00"],
  ])("includes a %s card with dueAt %s from %s", (state, dueTime, expectedStartTime) => {
    const cards = [createCard("d:1", createSchedule(dueTime, { state }))];
    const startTime = new Date(expectedStartTime);
    expect(listDueCards(cards, new Date(startTime.getTime() - 1))).toEqual([]);
    expect(listDueCards(cards, startTime)).toEqual(cards);
  });
});

describe("selectRound", () => {
  test("orders due reviews before new cards, each oldest first, and omits the rest", () => {
    const cards = [
      createCard("d:1", null, "2026-02-02T12:00:00.000Z"),
      createCard("d:2", null, "2026-02-01T12:00:00.000Z"),
      createCard("d:3", createSchedule("2026-03-04T12:00")),
      createCard("d:4", createSchedule("2026-03-01T12:00")),
      createCard("d:5", createSchedule("2026-03-05T12:00")),
    ];
    expect(listRoundEntryRefs(cards)).toEqual(["d:4", "d:3", "d:2", "d:1"]);
  });

  test("orders the cards by due time when none is due", () => {
    const cards = [
      createCard("d:1", createSchedule("2026-04-01T12:00")),
      createCard("d:2", createSchedule("2026-03-06T12:00")),
    ];
    expect(listRoundEntryRefs(cards)).toEqual(["d:2", "d:1"]);
  });

  test("takes at most 20 cards", () => {
    const cards = Array.from({ length: 21 }, (_, index) => createCard(`d:${index}`));
    expect(selectRound(cards, NOW)).toHaveLength(20);
  });
});
