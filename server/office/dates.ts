import { tz } from "@date-fns/tz";
import { addDays, differenceInCalendarDays, format, isSameYear, parseISO } from "date-fns";

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: "yesterday", 0: "today", 1: "tomorrow" };

/** Returns "today, 16:00" or "Fri 8 Jan, 16:00", with the year if it is not the current one. */
export function formatDateTime(date: Date, timeZone: string, now = new Date()): string {
  const options = { in: tz(timeZone) };
  const day =
    RELATIVE_DAY_NAMES[differenceInCalendarDays(date, now, options)] ??
    format(date, isSameYear(date, now, options) ? "EEE d MMM" : "d MMM yyyy", options);
  return `${day}, ${format(date, "HH:mm", options)}`;
}

/** Returns the values for a date input and a time input. */
export function formatDateInputs(date: Date, timeZone: string): { date: string; time: string } {
  const options = { in: tz(timeZone) };
  return { date: format(date, "yyyy-MM-dd", options), time: format(date, "HH:mm", options) };
}

export function parseDateInputs(date: string, time: string, timeZone: string): Date {
  return new Date(parseISO(`${date}T${time}`, { in: tz(timeZone) }).getTime());
}

export function getDefaultDueAt(timeZone: string): Date {
  const { date } = formatDateInputs(addDays(new Date(), 7), timeZone);
  return parseDateInputs(date, "16:00", timeZone);
}

export function getGreeting(timeZone: string): string {
  const hour = tz(timeZone)(new Date()).getHours();
  if (hour < 12) return "Good morning";
  return hour < 18 ? "Good afternoon" : "Good evening";
}
