import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { getHours } from "date-fns/getHours";
import { isSameYear } from "date-fns/isSameYear";

function formatDate(time: number, now: number): string {
  return format(time, isSameYear(time, now) ? "d MMM" : "d MMM yyyy");
}

/** Formats "09:41", "yesterday, 09:41" or "3 Mar, 09:41". */
export function formatPastTime(time: number, now: number): string {
  const clockTime = format(time, "HH:mm");
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo === 0) return clockTime;
  return `${daysAgo === 1 ? "yesterday" : formatDate(time, now)}, ${clockTime}`;
}

export function formatDueDate(dueAt: number, now: number): string {
  const prefix = dueAt < now ? "Was due" : "Due";
  const daysAhead = differenceInCalendarDays(dueAt, now);
  if (daysAhead === -1) return `${prefix} yesterday`;
  if (daysAhead === 0) return `${prefix} today, ${format(dueAt, "HH:mm")}`;
  if (daysAhead === 1) return `${prefix} tomorrow, ${format(dueAt, "HH:mm")}`;
  if (daysAhead > 1 && daysAhead < 7) return `${prefix} ${format(dueAt, "EEEE")}`;
  return `${prefix} ${formatDate(dueAt, now)}`;
}

export function formatTimeLeft(seconds: number): string {
  if (seconds < 10) return "a few seconds left";
  if (seconds < 55) return `about ${Math.round(seconds / 10) * 10} s left`;
  const minutes = Math.round(seconds / 60);
  return minutes < 90 ? `about ${minutes} min left` : `about ${Math.round(minutes / 60)} h left`;
}

export function formatNextTry(nextTryAt: number, now: number): string {
  const seconds = Math.ceil((nextTryAt - now) / 1000);
  if (seconds <= 0) return "Trying again shortly";
  return `Next try in ${seconds <= 90 ? `${seconds} s` : `${Math.round(seconds / 60)} min`}`;
}

export function getGreeting(now: number): string {
  const hour = getHours(now);
  if (hour < 12) return "Good morning";
  return hour < 18 ? "Good afternoon" : "Good evening";
}
