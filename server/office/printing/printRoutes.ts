import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";

import { listStudents } from "@/server/office/classes/studentStore";
import { EXAM_ROUTE, loadExam } from "@/server/office/exams/examRoutes";
import { getExam } from "@/server/office/exams/examStore";
import { getOffice } from "@/server/office/http/authentication";
import { checkboxSchema, FormError, parseForm } from "@/server/office/http/formValues";
import { registerForm } from "@/server/office/http/routing";
import type { Office } from "@/server/office/office";
import { loadSession, SESSION_ROUTE } from "@/server/office/sessions/sessionRoutes";
import { formatCount } from "@/server/office/wording";
import { canShapeText } from "@/server/print/textShaping";

import { listStaleBooklets } from "./bookletStore";
import { printMaster, printNamedBooklets, renderFirstPage } from "./printJobs";
import {
  ALL_STUDENTS,
  renderMasterPrintPage,
  renderSessionPrintPage,
  type SessionPrintView,
} from "./printPages";

/** A PDF is built in memory. This allows 500 students with 24 pages each. */
const MAX_PRINT_PAGES = 12_000;

const settingsSchema = z.object({
  sheetFormat: z.enum(["a4", "letter"], "Choose a paper size.").default("a4"),
  isDoubleSided: checkboxSchema,
});
const sessionPrintSchema = settingsSchema.extend({
  bookletKind: z.enum(["named", "numbered", "master"], "Choose what to print."),
  studentId: z.string().default(ALL_STUDENTS),
});

async function loadSessionPrintView(
  office: Office,
  request: FastifyRequest,
): Promise<SessionPrintView> {
  const session = await loadSession(office, request);
  const students = (await listStudents(office, session.classId)).filter(
    ({ archivedAt }) => !archivedAt,
  );
  const unprintableStudents = [];
  for (const student of students) {
    if (!(await canShapeText(student.displayName))) unprintableStudents.push(student);
  }
  return {
    session,
    students,
    unprintableStudents,
    staleBooklets: await listStaleBooklets(office, session.id),
    exam: await getExam(office, session.examId),
  };
}

export async function printRoutes(app: FastifyInstance): Promise<void> {
  app.get(`${EXAM_ROUTE}/preview.png`, async (request, reply) => {
    const office = getOffice(request);
    const png = await renderFirstPage(office, await loadExam(office, request));
    return reply.type("image/png").send(png);
  });

  registerForm(app, `${EXAM_ROUTE}/print`, {
    load: loadExam,
    render: renderMasterPrintPage,
    submit: (office, exam, values) =>
      printMaster(office, exam.id, parseForm(settingsSchema, values)),
  });

  registerForm(app, `${SESSION_ROUTE}/print`, {
    load: loadSessionPrintView,
    render: renderSessionPrintPage,
    async submit(office, { session, students }, values) {
      const { bookletKind, studentId, ...settings } = parseForm(sessionPrintSchema, values);
      if (bookletKind === "master") return printMaster(office, session.examId, settings);

      const selected = students.filter(({ id }) => studentId === ALL_STUDENTS || id === studentId);
      if (selected.length === 0)
        throw new FormError({
          studentId: "There is no student to print for. Check the class list.",
        });
      if (selected.length * session.pageCount > MAX_PRINT_PAGES) {
        throw new FormError({
          studentId: `One PDF can have at most ${formatCount(MAX_PRINT_PAGES, "page")}. Split the class, or print a master.`,
        });
      }
      return printNamedBooklets(office, session, selected, {
        ...settings,
        showsNames: bookletKind === "named",
      });
    },
  });
}
