import type { Database } from "@/server/db/tables";

import {
  DEMO_SCHOOL,
  DEMO_SESSIONS,
  DEMO_USERS,
  type DemoSession,
  getDemoDueDate,
} from "./demoSchool";

const schoolId = DEMO_SCHOOL.id;

async function insertSession(db: Database, session: DemoSession): Promise<void> {
  const { id, classGroup, exam, students, teacherIds } = session;
  const classId = classGroup.id;
  const dueAt = getDemoDueDate(session, new Date());

  await db
    .insertInto("classes")
    .values({ ...classGroup, schoolId })
    .execute();
  await db
    .insertInto("exams")
    .values({ ...exam, schoolId })
    .execute();
  await db
    .insertInto("students")
    .values(students.map((student) => ({ ...student, schoolId, classId })))
    .execute();
  await db
    .insertInto("sessions")
    .values({ id, schoolId, classId, examId: exam.id, dueAt })
    .execute();
  await db
    .insertInto("sessionTeachers")
    .values(teacherIds.map((userId) => ({ schoolId, sessionId: id, userId })))
    .execute();
}

/** Does nothing if the demo school exists, so changes made in the office survive a restart. */
export function seedDemoSchool(db: Database): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const inserted = await transaction
      .insertInto("schools")
      .values({ ...DEMO_SCHOOL, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone })
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirst();
    if (!inserted) return;

    const users = Object.values(DEMO_USERS).map((user) => ({ ...user, schoolId }));
    await transaction.insertInto("users").values(users).execute();
    for (const session of DEMO_SESSIONS) await insertSession(transaction, session);
  });
}
