import { DEMO_SCHOOL, DEMO_SESSIONS, getDemoDueDate } from "@/dev/demo/demoSchool";
import { createPageSeeder } from "@/dev/fixtures/pageSeeder";
import type { TestServer } from "@/dev/services/testServer";
import { listPageNos } from "@/rules/status";

const DAY_MS = 24 * 60 * 60 * 1000;

const UNUSUAL_NAMES = [
  "Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh",
  "王小明",
  "محمد عبد الرحمن الهاشمي",
  "Александра Константинопольская",
  "Nguyễn Thị Phương Thảo",
  "प्रियदर्शिनी चट्टोपाध्याय",
  "Al",
];

/** Three classes: one half done with every kind of page, one not started and one finished. */
export async function seedTypicalTeacher(server: TestServer) {
  const { id: schoolId } = await server.createSchool({ name: DEMO_SCHOOL.name });
  const teacher = await server.createUser({ schoolId, displayName: "Priya Raman" });
  const seeder = createPageSeeder(server, teacher.id);
  const [maths, , science] = await Promise.all(
    DEMO_SESSIONS.slice(0, 3).map((demoSession) =>
      server.createSession({
        schoolId,
        teacherIds: [teacher.id],
        className: demoSession.classGroup.name,
        examTitle: demoSession.exam.title,
        paperCode: demoSession.exam.paperCode,
        pageCount: demoSession.exam.pageCount,
        studentNames: demoSession.students.map((student) => student.displayName),
        dueAt: getDemoDueDate(demoSession, new Date()),
      }),
    ),
  );

  for (const { rosterNo } of science.students)
    await seeder.addPages(science, rosterNo, listPageNos(science.pageCount));
  for (const { rosterNo } of [maths.students[0], ...maths.students.slice(16)]) {
    await seeder.addPages(maths, rosterNo, listPageNos(maths.pageCount));
  }
  await seeder.addPages(maths, 2, [...listPageNos(maths.pageCount), 2]);
  await seeder.addPages(maths, 2, [3], ["extra"]);
  await seeder.addSetAsidePage(maths, 3, 5);
  await seeder.addSetAsidePage(maths, 3, 5);
  await seeder.addPages(maths, 3, [1, 2, 4]);
  await seeder.addPages(maths, 3, [5], ["manual_page"]);
  await seeder.addPages(maths, 3, [6, 7, 8]);
  await seeder.markAbsent(maths, 4);
  return { teacher, mathsSessionId: maths.id };
}

/** Long and non-Latin names, with a 64-page and a 1-page exam. */
export async function seedEdgeCaseTeacher(server: TestServer) {
  const { id: schoolId } = await server.createSchool({
    name: "St Bartholomew's International Academy of Arts and Sciences",
  });
  const teacher = await server.createUser({
    schoolId,
    displayName: "Dr Oluwadamilola Vanderbilt-Papadimitriou",
  });
  const sessionOptions = { schoolId, teacherIds: [teacher.id], studentNames: UNUSUAL_NAMES };
  const longExam = await server.createSession({
    ...sessionOptions,
    className: "Year 13 International Baccalaureate, Higher Level",
    examTitle: "Environmental Systems and Societies, Paper 2 (mock examination)",
    paperCode: "ESS13H",
    pageCount: 64,
    dueAt: new Date(Date.now() - 3 * DAY_MS),
  });
  await server.createSession({
    ...sessionOptions,
    className: "三年二班",
    examTitle: "Spelling quiz",
    paperCode: "SPL3B1",
    pageCount: 1,
  });
  const pageNos = listPageNos(64).filter((pageNo) => pageNo % 3 !== 0);
  await createPageSeeder(server, teacher.id).addPages(longExam, 1, pageNos);
  return teacher;
}

export async function seedUnassignedTeacher(server: TestServer) {
  const { id: schoolId } = await server.createSchool({ name: DEMO_SCHOOL.name });
  return server.createUser({ schoolId, displayName: "Helen Ortiz" });
}
