import { createSchedule } from "@/test/support/practice-schedules";
import { describeDueCards, formatInterval } from "./schedule-labels";

const NOW = new Date("2026-03-04T23:00");

test.each([
  ["2026-03-04T23:01", "1 min"],
  ["2026-03-04T23:10", "10 min"],
  ["2026-03-12T23:00", "8 days"],
])("formatInterval shows the time until %s as %s", (dueTime, expectedText) => {
  expect(formatInterval(new Date(dueTime).toISOString(), NOW)).toBe(expectedText);
});

test.each([
  ["review", "2026-03-04T23:30", "1 word to review today"],
  ["learning", "2026-03-04T23:30", "Next review in 30 minutes"],
  ["review", "2026-03-05T23:30", "Next review tomorrow"],
  ["review", "2026-03-06T00:30", "Next review in 2 days"],
])("describeDueCards with the earliest %s card at %s says %s", (state, dueTime, expectedText) => {
  const schedules = [createSchedule("2026-05-01T12:00"), createSchedule(dueTime, { state })];
  const cards = schedules.map((schedule) => ({ schedule }));
  expect(describeDueCards(cards, NOW)).toBe(expectedText);
});
