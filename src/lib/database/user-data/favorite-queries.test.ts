import { createTestRepositories } from "@/test/support/test-repositories";

const OLDER_FAVORITE = { entryRef: "d:1", addedAt: "2026-01-01T00:00:00.000Z", schedule: null };
const NEWER_FAVORITE = { entryRef: "d:2", addedAt: "2026-01-02T00:00:00.000Z", schedule: null };
const SCHEDULE = {
  dueAt: "2026-01-06T00:00:00.000Z",
  reviewedAt: "2026-01-03T00:00:00.000Z",
  state: "review",
  stability: 2.3065,
  difficulty: 2.11810397,
  scheduledDays: 3,
  learningStepIndex: 0,
  reviewCount: 1,
  lapseCount: 0,
};

let userDataRepo;
beforeEach(async () => {
  ({ userDataRepo } = await createTestRepositories());
  await userDataRepo.saveFavorites([OLDER_FAVORITE, NEWER_FAVORITE]);
});

test("lists the newest favorite first", async () => {
  expect(await userDataRepo.listFavorites()).toEqual([NEWER_FAVORITE, OLDER_FAVORITE]);
});

test("saving a favorite again replaces it", async () => {
  const favorite = { ...OLDER_FAVORITE, addedAt: "2026-01-03T00:00:00.000Z" };
  await userDataRepo.saveFavorites([favorite]);
  expect(await userDataRepo.listFavorites()).toEqual([favorite, NEWER_FAVORITE]);
});

test("saves a schedule and keeps addedAt", async () => {
  await userDataRepo.saveSchedule("d:1", SCHEDULE);
  expect(await userDataRepo.getFavorite("d:1")).toEqual({ ...OLDER_FAVORITE, schedule: SCHEDULE });
});

test("ignores a schedule for an entry that is no favorite", async () => {
  await userDataRepo.saveSchedule("d:3", SCHEDULE);
  expect(await userDataRepo.getFavorite("d:3")).toBeNull();
});

test("deletes one favorite", async () => {
  await userDataRepo.deleteFavorite("d:2");
  expect(await userDataRepo.listFavorites()).toEqual([OLDER_FAVORITE]);
});

test("clears favorites and keeps history", async () => {
  await userDataRepo.recordView("d:1", "", new Date("2026-01-01"));
  await userDataRepo.clearFavorites();
  expect(await userDataRepo.listFavorites()).toEqual([]);
  expect(await userDataRepo.listHistory()).toHaveLength(1);
});
