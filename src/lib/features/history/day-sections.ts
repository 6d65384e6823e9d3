import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import groupBy from "lodash/groupBy";
import type { ListSection } from "@/src/lib/components/layout/grouped-list";

function formatDay(time: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  return format(time, isSameYear(time, now) ? "EEEE, MMMM d" : "MMMM d, yyyy");
}

/** Groups `items` by local calendar day, and keeps their order. */
export function groupByDay<Item extends { viewedAt: string }>(
  items: readonly Item[],
  now: Date,
): ListSection<Item>[] {
  const itemsByTitle = groupBy(items, ({ viewedAt }) => formatDay(viewedAt, now));
  return Object.entries(itemsByTitle).map(([title, dayItems]) => ({ title, items: dayItems }));
}
