import { addSeconds } from "date-fns/addSeconds";
import { createTestRepositories } from "@/test/support/test-repositories";

const START_TIME = new Date("2026-01-01T12:00:00.000Z");

let userDataRepo;
beforeEach(async () => {
  ({ userDataRepo } = await createTestRepositories());
});

function recordViewAt(elapsedSeconds, entryRef, query = "") {
  return userDataRepo.recordView(entryRef, query, addSeconds(START_TIME, elapsedSeconds));
}

async function listEntryRefs() {
  return (await userDataRepo.listHistory()).map(({ entryRef }) => entryRef);
}

test("records a view with its query unchanged", async () => {
  const query = "ĉu'); DELETE FROM history_item; -- %";
  await recordViewAt(0, "d:1", query);
  expect(await userDataRepo.listHistory()).toEqual([
    { id: expect.any(String), entryRef: "d:1", query, viewedAt: START_TIME.toISOString() },
  ]);
});

test("reopening an entry within 5 minutes updates viewedAt", async () => {
  await recordViewAt(0, "d:1");
  await recordViewAt(60, "d:2");
  await recordViewAt(300, "d:1");
  expect(await userDataRepo.listHistory()).toMatchObject([
    { entryRef: "d:1", viewedAt: "2026-01-01T12:05:00.000Z" },
    { entryRef: "d:2" },
  ]);
});

test.each([
  ["after more than 5 minutes", [0, 301], 2],
  ["within 5 minutes of the latest view", [0, 240, 480], 1],
  ["twice at the same time", [0, 0], 1],
])("opening an entry %s, at seconds %j, gives %d items", async (_case, times, itemCount) => {
  await Promise.all(times.map((elapsedSeconds) => recordViewAt(elapsedSeconds, "d:1")));
  expect(await listEntryRefs()).toHaveLength(itemCount);
});

test("keeps the newest 500 items", async () => {
  for (let id = 1; id <= 502; id++) await recordViewAt(id, `d:${id}`);
  const entryRefs = await listEntryRefs();
  expect([entryRefs.length, entryRefs[0], entryRefs.at(-1)]).toEqual([500, "d:502", "d:3"]);
});

test("deletes one of two items of the same entry", async () => {
  await recordViewAt(0, "d:1");
  await recordViewAt(600, "d:1");
  const [newerItem, olderItem] = await userDataRepo.listHistory();
  await userDataRepo.deleteHistoryItem(newerItem.id);
  expect(await userDataRepo.listHistory()).toEqual([olderItem]);
});

test("saving a deleted item restores its position", async () => {
  for (const id of [1, 2, 3]) await recordViewAt(id, `d:${id}`);
  const items = await userDataRepo.listHistory();
  await userDataRepo.deleteHistoryItem(items[1].id);
  await userDataRepo.saveHistoryItems([items[1]]);
  expect(await userDataRepo.listHistory()).toEqual(items);
});

test("clears history", async () => {
  await recordViewAt(0, "d:1");
  await userDataRepo.clearHistory();
  expect(await listEntryRefs()).toEqual([]);
});
