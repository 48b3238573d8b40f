import { DEMO_SESSIONS } from "@/dev/demo/demoSchool";
import { createPageSeeder } from "@/dev/fixtures/pageSeeder";
import type { TestServer } from "@/dev/services/testServer";
import { listPageNos } from "@/rules/status";

const LONG_NAME = "María-Fernanda Wolfeschlegelsteinhausenbergerdorff de la Cruz";

/** Adds teachers and three sessions to a school. The first has a script in every state. */
export async function seedTourSchool(server: TestServer, schoolId: string) {
  const teacher = await server.createUser({
    schoolId,
    displayName: "Priya Raman",
    email: "priya.raman@hillside.example",
  });
  await server.createUser({
    schoolId,
    displayName: "Tom Walsh",
    email: "tom.walsh@hillside.example",
  });
  await server.createUser({
    schoolId,
    displayName: "Ines Duarte",
    email: "ines.duarte@hillside.example",
    disabledAt: new Date(),
  });

  const names = DEMO_SESSIONS[0].students.map(({ displayName }) => displayName);
  const createSession = (
    className: string,
    examTitle: string,
    paperCode: string,
    studentNames: string[],
  ) =>
    server.createSession({
      schoolId,
      teacherIds: [teacher.id],
      className,
      examTitle,
      paperCode,
      studentNames,
    });
  const session = await createSession("Class 7B", "Mathematics", "MTH7B2", [
    ...names.slice(0, 7),
    "محمد عبد الله",
    "王小明",
    LONG_NAME,
  ]);
  await createSession("Class 7A", "English", "ENG7A1", names.slice(7, 27));
  const finishedSession = await createSession("Class 9C", "Science", "SCI9C4", names.slice(27, 30));

  const seeder = createPageSeeder(server, teacher.id);
  const allPageNos = listPageNos(session.pageCount);
  for (const rosterNo of [1, 2, 3]) await seeder.addPages(finishedSession, rosterNo, allPageNos);
  for (const rosterNo of [1, 2, 5, 6]) await seeder.addPages(session, rosterNo, allPageNos);
  const [duplicate] = await seeder.addPages(session, 2, [4]);
  await seeder.addPages(session, 3, [1, 2, 4, 6, 7, 8]);
  await seeder.addPages(session, 3, [5], ["blurred"]);
  await seeder.addPages(session, 3, [7], ["extra"]);
  await seeder.addSetAsidePage(session, 3, 9);
  await seeder.markAbsent(session, 4);

  return { teacher, session, finishedSession, duplicate };
}
