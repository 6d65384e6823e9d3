import { groupByDay } from "./day-sections";

const NOW = new Date("2026-03-04T00:30");

function createItem(localTime) {
  return { viewedAt: new Date(localTime).toISOString() };
}

test.each([
  ["2026-03-04T00:00", "Today"],
  ["2026-03-03T23:59", "Yesterday"],
  ["2026-03-02T23:59", "Monday, March 2"],
  ["2025-12-31T23:59", "December 31, 2025"],
])("the section of %s has the title %s", (localTime, expectedTitle) => {
  expect(groupByDay([createItem(localTime)], NOW)).toMatchObject([{ title: expectedTitle }]);
});

test("groups a local day that spans two UTC days, and keeps the order", () => {
  const items = ["2026-03-04T00:10", "2026-03-03T23:00", "2026-03-03T01:00"].map(createItem);
  expect(groupByDay(items, NOW)).toEqual([
    { title: "Today", items: items.slice(0, 1) },
    { title: "Yesterday", items: items.slice(1) },
  ]);
});
