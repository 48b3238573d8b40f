import { randomUUID } from "node:crypto";

import { z } from "zod";

import { MAX_CLASS_SIZE } from "@/server/office/fields";
import {
  checkboxSchema,
  FormError,
  type FormValues,
  parseForm,
} from "@/server/office/http/formValues";
import type { ListImporter } from "@/server/office/imports/importRoutes";
import { parseRoster, type RosterRow } from "@/server/office/imports/rosterList";
import {
  isUpdate,
  needsRenameConfirmation,
  planRosterImport,
  type RosterEntry,
  type RosterPlan,
} from "@/server/office/imports/rosterPlan";
import type { Change, Office } from "@/server/office/office";
import { getClassPath } from "@/server/office/paths";
import { formatCount, formatList } from "@/server/office/wording";

import type { SchoolClass } from "./classStore";
import { renderRosterPlan } from "./rosterPreview";
import { listStudents } from "./studentStore";

const choicesSchema = z.object({
  isRenameConfirmed: checkboxSchema,
  shouldRemoveUnlisted: checkboxSchema,
});

function describeImport(
  className: string,
  entries: readonly RosterEntry[],
  removed: readonly RosterEntry[],
): string {
  const newCount = entries.filter(({ existing }) => existing === null).length;
  const renames = entries
    .filter(needsRenameConfirmation)
    .map(({ existing, displayName }) => `${existing?.displayName} to ${displayName}`);
  const sentences = [
    `Imported the roster of ${className}: ${newCount} new, ${entries.filter(isUpdate).length} updated.`,
  ];
  if (renames.length > 0) sentences.push(`Renamed ${formatList(renames)}.`);
  if (removed.length > 0)
    sentences.push(`Removed ${formatList(removed.map(({ displayName }) => displayName))}.`);
  return sentences.join(" ");
}

async function saveRosterPlan(
  { db, schoolId }: Office,
  schoolClass: SchoolClass,
  { entries, unlisted }: RosterPlan,
  values: FormValues,
): Promise<Change> {
  const { isRenameConfirmed, shouldRemoveUnlisted } = parseForm(choicesSchema, values);
  if (entries.some(needsRenameConfirmation) && !isRenameConfirmed) {
    throw new FormError({ isRenameConfirmed: "Tick the box to confirm the new names, or cancel." });
  }
  if (!shouldRemoveUnlisted && entries.length + unlisted.length > MAX_CLASS_SIZE) {
    throw new FormError({
      shouldRemoveUnlisted: `A class can have at most ${formatCount(MAX_CLASS_SIZE, "student")}.`,
    });
  }

  const kept = shouldRemoveUnlisted ? entries : [...entries, ...unlisted];
  await db
    .insertInto("students")
    .values(
      kept.map(({ existing, ...student }) => ({
        ...student,
        id: existing?.id ?? randomUUID(),
        schoolId,
        classId: schoolClass.id,
      })),
    )
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet((eb) => ({
        displayName: eb.ref("excluded.displayName"),
        rosterNo: eb.ref("excluded.rosterNo"),
        externalId: eb.ref("excluded.externalId"),
        archivedAt: null,
      })),
    )
    .execute();

  const removed = shouldRemoveUnlisted ? unlisted : [];
  if (removed.length > 0) {
    const removedIds = removed.map(({ existing }) => existing.id);
    await db
      .updateTable("students")
      .set({ archivedAt: new Date() })
      .where("id", "in", removedIds)
      .execute();
  }
  return { action: "student.import", summary: describeImport(schoolClass.name, entries, removed) };
}

export function createRosterImporter(
  schoolClass: SchoolClass,
): ListImporter<RosterRow, RosterPlan> {
  return {
    text: {
      tab: "Classes",
      title: "Import students",
      subtitle: schoolClass.name,
      listUrl: getClassPath(schoolClass.id),
      instructions:
        "Only the name is needed, in one column or two. You can import again at any time: students are recognised by their student ID, or else by name, and keep their pages.",
      example: [
        ["Roll No", "First name", "Last name", "Student ID"],
        ["1", "Aarav", "Mehta", "20417"],
        ["2", "Bella", "Okafor", "20452"],
      ],
    },
    parseList: (source) => parseRoster(source, schoolClass.name),
    serializeRow: ({ rosterNo, displayName, externalId }) => ({
      "Roll No": rosterNo,
      Name: displayName,
      "Student ID": externalId,
    }),
    createPlan: async (office, rows) =>
      planRosterImport(rows, await listStudents(office, schoolClass.id)),
    renderPlan: renderRosterPlan,
    savePlan: (office, plan, values) => saveRosterPlan(office, schoolClass, plan, values),
  };
}
