import { subDays } from "date-fns/subDays";

const INTERVAL_DAYS = 8;

/** Returns the schedule of a learned card. `dueTime` is a local time without an offset. */
export function createSchedule(dueTime, fields = {}) {
  return {
    dueAt: new Date(dueTime).toISOString(),
    reviewedAt: subDays(new Date(dueTime), INTERVAL_DAYS).toISOString(),
    state: "review",
    stability: INTERVAL_DAYS,
    difficulty: 5,
    scheduledDays: INTERVAL_DAYS,
    learningStepIndex: 0,
    reviewCount: 3,
    lapseCount: 0,
    ...fields,
  };
}
