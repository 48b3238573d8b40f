import { expect, it } from "vitest";

import { formatBytes, formatPercentage } from "@/utils/format";
import { getInitials, getShortName } from "@/utils/names";
import { formatMissingPagesPrompt } from "@/utils/studentText";
import { formatDueDate, formatNextTry, formatPastTime, formatTimeLeft } from "@/utils/timeText";

/** A Wednesday, in the local time zone. */
const NOW = Date.parse("2026-03-04T10:00");

it.each([
  [[3, 5], "Pages 3, 5 missing — continue anyway?"],
  [[11, 12], "Pages 11, 12 missing — continue anyway?"],
  [[2], "Page 2 missing — continue anyway?"],
  [[1, 2, 3, 7], "Pages 1–3, 7 missing — continue anyway?"],
])("formatMissingPagesPrompt(%j) returns %j", (pageNos, expected) => {
  expect(formatMissingPagesPrompt(pageNos)).toBe(expected);
});

it.each([
  [419, 420, "99%"],
  [420, 420, "100%"],
  [0, 0, "0%"],
])("formatPercentage(%i, %i) returns %j", (count, total, expected) => {
  expect(formatPercentage(count, total)).toBe(expected);
});

it.each([
  [0, "0 MB"],
  [300_000, "Under 1 MB"],
  [126_400_000, "126 MB"],
  [999_900_000, "1.0 GB"],
])("formatBytes(%i) returns %j", (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

it.each([
  ["Priya Raman", "Priya"],
  ["Mr Okafor", "Mr Okafor"],
  ["Nguyen, Chloe", "Nguyen, Chloe"],
  ["K. Suresh", "K. Suresh"],
  ["王小明", "王小明"],
])("getShortName(%j) returns %j", (displayName, expected) => {
  expect(getShortName(displayName)).toBe(expected);
});

it.each([
  ["Dr. ana maria silva", "AS"],
  ["Madonna", "M"],
  ["𠮷田 花子", "𠮷花"],
])("getInitials(%j) returns %j", (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});

it.each([
  ["2026-03-04T16:00", "Due today, 16:00"],
  ["2026-03-04T09:00", "Was due today, 09:00"],
  ["2026-03-05T00:30", "Due tomorrow, 00:30"],
  ["2026-03-06T16:00", "Due Friday"],
  ["2026-03-11T16:00", "Due 11 Mar"],
  ["2026-03-03T16:00", "Was due yesterday"],
  ["2025-12-19T16:00", "Was due 19 Dec 2025"],
])("formatDueDate(%s) returns %j", (dueAt, expected) => {
  expect(formatDueDate(Date.parse(dueAt), NOW)).toBe(expected);
});

it.each([
  ["2026-03-04T09:41", "09:41"],
  ["2026-03-03T23:59", "yesterday, 23:59"],
  ["2026-02-27T15:05", "27 Feb, 15:05"],
])("formatPastTime(%s) returns %j", (time, expected) => {
  expect(formatPastTime(Date.parse(time), NOW)).toBe(expected);
});

it.each([
  [3, "a few seconds left"],
  [34, "about 30 s left"],
  [58, "about 1 min left"],
  [7300, "about 2 h left"],
])("formatTimeLeft(%i) returns %j", (seconds, expected) => {
  expect(formatTimeLeft(seconds)).toBe(expected);
});

it.each([
  [-5, "Trying again shortly"],
  [30, "Next try in 30 s"],
  [1800, "Next try in 30 min"],
])("formatNextTry with a delay of %i s returns %j", (delaySeconds, expected) => {
  expect(formatNextTry(NOW + delaySeconds * 1000, NOW)).toBe(expected);
});
