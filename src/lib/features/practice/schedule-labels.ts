import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { min } from "date-fns/min";
import { formatCount } from "@/src/lib/components/format-count";
import type { Favorite } from "@/src/lib/database/user-data/favorite-queries";
import { getDueTime, listDueCards } from "./scheduler";

/** Returns a short text such as "6 min" or "8 days". */
export function formatInterval(dueAt: string, now: Date): string {
  return formatDistanceStrict(dueAt, now).replace(/minutes?/, "min");
}

function formatDueTime(dueTime: Date, now: Date): string {
  const dayCount = differenceInCalendarDays(dueTime, now);
  if (dayCount === 0) {
    return `in ${formatDistanceStrict(dueTime, now, { unit: "minute", roundingMethod: "ceil" })}`;
  }
  return dayCount === 1 ? "tomorrow" : `in ${formatCount(dayCount, "day")}`;
}

/** Says how many of `cards`, which is not empty, are due, or else when the next one is. */
export function describeDueCards(cards: readonly Favorite[], now: Date): string {
  const dueCount = listDueCards(cards, now).length;
  if (dueCount > 0) return `${formatCount(dueCount, "word")} to review today`;
  return `Next review ${formatDueTime(min(cards.map(getDueTime)), now)}`;
}
