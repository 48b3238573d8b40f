import { z } from "zod";

import { listClasses } from "@/server/office/classes/classStore";
import { formatDateInputs, parseDateInputs } from "@/server/office/dates";
import { listExams } from "@/server/office/exams/examStore";
import { checkboxGroupSchema, FormError } from "@/server/office/http/formValues";
import { applyChange, type Change, type Office } from "@/server/office/office";
import { listPeople } from "@/server/office/people/peopleStore";
import { describeEdits, formatList } from "@/server/office/wording";

import { describeSession, getSession, type Session } from "./sessionQueries";

const TEACHERS_MESSAGE = "Choose at least one teacher.";
const DATE_MESSAGE = "Enter a date between 2000 and 2099.";

export const sessionEditSchema = z.object({
  teacherIds: checkboxGroupSchema.refine((ids) => ids.length > 0, TEACHERS_MESSAGE),
  dueDate: z.iso.date(DATE_MESSAGE).startsWith("20", DATE_MESSAGE),
  dueTime: z.iso.time({ precision: z.TimePrecision.Minute, error: "Enter a time." }),
});

export const newSessionSchema = sessionEditSchema.extend({
  examId: z.guid("Choose an exam."),
  classId: z.guid("Choose a class."),
});

export const SESSION_ACTIONS = {
  close: { column: "closedAt", isSet: true, verb: "Closed" },
  reopen: { column: "closedAt", isSet: false, verb: "Reopened" },
  archive: { column: "archivedAt", isSet: true, verb: "Archived" },
  restore: { column: "archivedAt", isSet: false, verb: "Restored" },
} as const;
export type SessionAction = keyof typeof SESSION_ACTIONS;

/** A disabled teacher stays assigned, so that their unsent pages arrive once they are enabled. */
export async function listAssignableTeachers(office: Office, session?: Session) {
  const isAssigned = (userId: string) => session?.teachers.some(({ id }) => id === userId);
  return (await listPeople(office)).filter(
    ({ id, isTeacher, disabledAt }) => (isTeacher && !disabledAt) || isAssigned(id),
  );
}

export async function listSessionOptions(office: Office) {
  return {
    exams: (await listExams(office)).filter(({ archivedAt }) => !archivedAt),
    classes: (await listClasses(office)).filter(({ archivedAt }) => !archivedAt),
    teachers: await listAssignableTeachers(office),
  };
}
export type SessionOptions = Awaited<ReturnType<typeof listSessionOptions>>;

async function assignTeachers(
  office: Office,
  session: Session,
  teacherIds: readonly string[],
): Promise<void> {
  const { db, schoolId } = office;
  const assignableIds = new Set(
    (await listAssignableTeachers(office, session)).map(({ id }) => id),
  );
  if (!teacherIds.every((id) => assignableIds.has(id))) {
    throw new FormError({ teacherIds: "One of these teachers can no longer be assigned." });
  }
  await db.deleteFrom("sessionTeachers").where("sessionId", "=", session.id).execute();
  await db
    .insertInto("sessionTeachers")
    .values(teacherIds.map((userId) => ({ schoolId, sessionId: session.id, userId })))
    .execute();
}

function listTeacherNames({ teachers }: Session): string {
  return formatList(teachers.map(({ displayName }) => displayName));
}

export function createSession(
  office: Office,
  input: z.infer<typeof newSessionSchema>,
): Promise<Change & { id: string }> {
  const { examId, classId, teacherIds, dueDate, dueTime } = input;
  return applyChange(office, async (transaction) => {
    const { exams, classes } = await listSessionOptions(transaction);
    if (!exams.some(({ id }) => id === examId)) throw new FormError({ examId: "Choose an exam." });
    if (!classes.some(({ id }) => id === classId))
      throw new FormError({ classId: "Choose a class." });

    const { id } = await transaction.db
      .insertInto("sessions")
      .values({
        schoolId: office.schoolId,
        examId,
        classId,
        dueAt: parseDateInputs(dueDate, dueTime, office.timeZone),
      })
      .onConflict((conflict) => conflict.columns(["examId", "classId"]).doNothing())
      .returning("id")
      .executeTakeFirstOrThrow(
        () =>
          new FormError({
            classId:
              "This class already has a session of this exam. It is listed on the exam’s page.",
          }),
      );
    await assignTeachers(transaction, await getSession(transaction, id), teacherIds);

    const session = await getSession(transaction, id);
    return {
      id,
      action: "session.create",
      summary: `Started ${describeSession(session)}, assigned to ${listTeacherNames(session)}.`,
    };
  });
}

export function updateSession(
  office: Office,
  sessionId: string,
  input: z.infer<typeof sessionEditSchema>,
): Promise<Change> {
  return applyChange(office, async (transaction) => {
    const previous = await getSession(transaction, sessionId);
    const dueAt = parseDateInputs(input.dueDate, input.dueTime, office.timeZone);
    await transaction.db
      .updateTable("sessions")
      .set({ dueAt, updatedAt: new Date() })
      .where("id", "=", previous.id)
      .execute();
    await assignTeachers(transaction, previous, input.teacherIds);

    const { date, time } = formatDateInputs(previous.dueAt, office.timeZone);
    const summary = describeEdits(describeSession(previous), {
      "due date": [`${date} ${time}`, `${input.dueDate} ${input.dueTime}`],
      teachers: [
        listTeacherNames(previous),
        listTeacherNames(await getSession(transaction, sessionId)),
      ],
    });
    return { action: "session.update", summary };
  });
}

export function changeSessionState(
  office: Office,
  session: Session,
  action: SessionAction,
): Promise<Change> {
  const { column, isSet, verb } = SESSION_ACTIONS[action];
  return applyChange(office, async ({ db }) => {
    const now = new Date();
    await db
      .updateTable("sessions")
      .set({ [column]: isSet ? now : null, updatedAt: now })
      .where("id", "=", session.id)
      .execute();
    return { action: `session.${action}`, summary: `${verb} ${describeSession(session)}.` };
  });
}
