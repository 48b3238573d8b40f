import type { z } from "zod";

import { MAX_CLASS_SIZE } from "@/server/office/fields";
import { checkboxSchema, FormError } from "@/server/office/http/formValues";
import { getExternalIdKey, getNameKey } from "@/server/office/imports/matchKeys";
import { studentSchema } from "@/server/office/imports/rosterList";
import type { RosterStudent } from "@/server/office/imports/rosterMatching";
import { needsRenameConfirmation } from "@/server/office/imports/rosterPlan";
import { applyChange, type Change, createNotFoundError, type Office } from "@/server/office/office";
import { describeEdits, formatCount } from "@/server/office/wording";

import type { SchoolClass } from "./classStore";

export interface Student extends RosterStudent {
  classId: string;
  className: string;
}

export const studentEditSchema = studentSchema.extend({ isRenameConfirmed: checkboxSchema });
type StudentInput = z.infer<typeof studentSchema>;

function selectStudents({ db, schoolId }: Office) {
  return db
    .selectFrom("students")
    .innerJoin("classes", "classes.id", "students.classId")
    .where("students.schoolId", "=", schoolId)
    .select((eb) => [
      "students.id",
      "students.classId",
      "classes.name as className",
      "externalId",
      "rosterNo",
      "displayName",
      "students.archivedAt",
      eb
        .exists(
          eb
            .selectFrom("sessions")
            .select("sessions.id")
            .whereRef("sessions.classId", "=", "students.classId"),
        )
        .$castTo<boolean>()
        .as("mayHavePages"),
      eb
        .exists(
          eb
            .selectFrom("booklets")
            .select("booklets.id")
            .whereRef("booklets.studentId", "=", "students.id"),
        )
        .$castTo<boolean>()
        .as("hasBooklet"),
    ]);
}

/** By roster number. Includes removed students. */
export function listStudents(office: Office, classId: string): Promise<Student[]> {
  return selectStudents(office)
    .where("students.classId", "=", classId)
    .orderBy("rosterNo")
    .orderBy("students.id")
    .execute();
}

export function getStudent(office: Office, studentId: string): Promise<Student> {
  return selectStudents(office)
    .where("students.id", "=", studentId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

function getNextRosterNo(classmates: readonly Student[]): number {
  return (
    Math.max(
      0,
      ...classmates.filter(({ archivedAt }) => !archivedAt).map(({ rosterNo }) => rosterNo),
    ) + 1
  );
}

function findNumberHolder(
  classmates: readonly Student[],
  rosterNo: number | null,
): Student | undefined {
  return classmates.find((other) => !other.archivedAt && other.rosterNo === rosterNo);
}

function assertDistinct(
  { displayName, rosterNo, externalId }: StudentInput,
  classmates: readonly Student[],
): void {
  const numberHolder = findNumberHolder(classmates, rosterNo);
  if (numberHolder)
    throw new FormError({ rosterNo: `${numberHolder.displayName} already has this number.` });

  const getIdKey = (id: string | null) => id && getExternalIdKey(id);
  const duplicate = classmates.find(
    (other) =>
      getIdKey(other.externalId) === getIdKey(externalId) &&
      (externalId !== null || getNameKey(other.displayName) === getNameKey(displayName)),
  );
  if (!duplicate) return;
  const name = `${duplicate.displayName}${duplicate.archivedAt ? " (removed)" : ""}`;
  throw new FormError({
    externalId: externalId
      ? `${name} already has this student ID.`
      : `${name} is already in this class. If this is another student, give them a student ID.`,
  });
}

export function createStudent(
  office: Office,
  schoolClass: SchoolClass,
  input: StudentInput,
): Promise<Change> {
  return applyChange(office, async (transaction) => {
    const classmates = await listStudents(transaction, schoolClass.id);
    if (classmates.filter(({ archivedAt }) => !archivedAt).length >= MAX_CLASS_SIZE) {
      throw new FormError({
        displayName: `A class can have at most ${formatCount(MAX_CLASS_SIZE, "student")}.`,
      });
    }
    assertDistinct(input, classmates);

    const rosterNo = input.rosterNo ?? getNextRosterNo(classmates);
    await transaction.db
      .insertInto("students")
      .values({ ...input, rosterNo, schoolId: office.schoolId, classId: schoolClass.id })
      .execute();
    return {
      action: "student.create",
      summary: `Added ${input.displayName} to ${schoolClass.name} as number ${rosterNo}.`,
    };
  });
}

export function updateStudent(
  office: Office,
  studentId: string,
  { isRenameConfirmed, ...input }: z.infer<typeof studentEditSchema>,
): Promise<Change & { hasStaleBooklet: boolean }> {
  return applyChange(office, async (transaction) => {
    const existing = await getStudent(transaction, studentId);
    const classmates = (await listStudents(transaction, existing.classId)).filter(
      ({ id }) => id !== studentId,
    );
    assertDistinct(input, classmates);
    if (needsRenameConfirmation({ existing, ...input }) && !isRenameConfirmed) {
      throw new FormError({
        isRenameConfirmed: `${existing.displayName} may already have pages, here or on a teacher’s phone. Tick the box to confirm the new name.`,
      });
    }

    const rosterNo = input.rosterNo ?? getNextRosterNo(classmates);
    await transaction.db
      .updateTable("students")
      .set({ ...input, rosterNo })
      .where("id", "=", existing.id)
      .execute();
    const summary = describeEdits(`${existing.displayName} in ${existing.className}`, {
      name: [existing.displayName, input.displayName],
      number: [existing.rosterNo, rosterNo],
      "student ID": [existing.externalId, input.externalId],
    });
    const hasStaleBooklet = existing.hasBooklet && rosterNo !== existing.rosterNo;
    return { action: "student.update", summary, hasStaleBooklet };
  });
}

export function removeStudent(
  office: Office,
  { id, displayName, className }: Student,
): Promise<Change> {
  return applyChange(office, async ({ db }) => {
    await db.updateTable("students").set({ archivedAt: new Date() }).where("id", "=", id).execute();
    return { action: "student.archive", summary: `Removed ${displayName} from ${className}.` };
  });
}

/** The student gets the next free number if a classmate now has theirs. */
export function restoreStudent(office: Office, student: Student): Promise<Change> {
  return applyChange(office, async (transaction) => {
    const classmates = (await listStudents(transaction, student.classId)).filter(
      ({ id }) => id !== student.id,
    );
    const rosterNo = findNumberHolder(classmates, student.rosterNo)
      ? getNextRosterNo(classmates)
      : student.rosterNo;
    await transaction.db
      .updateTable("students")
      .set({ archivedAt: null, rosterNo })
      .where("id", "=", student.id)
      .execute();
    return {
      action: "student.restore",
      summary: `Put ${student.displayName} back in ${student.className} as number ${rosterNo}.`,
    };
  });
}
