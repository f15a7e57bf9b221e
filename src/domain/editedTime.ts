import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

/** Formats a past time for a list row: "2 min ago", "Yesterday", "Monday", "3 Jan". */
export function formatEditedTime(isoTime: string, now: Date): string {
  const time = new Date(isoTime);
  const minuteCount = differenceInMinutes(now, time);
  if (minuteCount < 1) return "Just now";
  if (minuteCount < 60) return `${minuteCount} min ago`;
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return `${Math.floor(minuteCount / 60)} h ago`;
  if (dayCount === 1) return "Yesterday";
  if (dayCount < 7) return format(time, "EEEE");
  return format(time, isSameYear(now, time) ? "d MMM" : "d MMM yyyy");
}
