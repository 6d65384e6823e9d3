import { createTestDevice } from "@/test/support/test-device";
import { listRecentRootIds, recordRecentRoot } from "./recent-roots";

test.each([
  ["keeps the 5 newest roots, newest first", [1, 2, 3, 4, 5, 6], [6, 5, 4, 3, 2]],
  ["moves a reopened root to the front", [1, 2, 3, 1], [1, 3, 2]],
])("%s", async (_, openedRootIds, expectedRootIds) => {
  const { storage } = (await createTestDevice()).adapters;
  for (const rootId of openedRootIds) await recordRecentRoot(storage, rootId);
  expect(await listRecentRootIds(storage)).toEqual(expectedRootIds);
});

test.each([
  ["[2,1]", [2, 1]],
  ["[2,", []],
  ['["san"]', []],
])("reads the stored text %s as %j", async (text, expectedRootIds) => {
  const { adapters, storedItems } = await createTestDevice();
  storedItems.set("recentRootIds", text);
  expect(await listRecentRootIds(adapters.storage)).toEqual(expectedRootIds);
});
