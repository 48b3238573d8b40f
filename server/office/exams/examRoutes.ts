import type { FastifyInstance, FastifyRequest } from "fastify";

import {
  readIdParam,
  registerAction,
  registerForm,
  registerPage,
} from "@/server/office/http/routing";
import type { Office } from "@/server/office/office";
import { EXAMS_PATH, getExamPath } from "@/server/office/paths";
import { summariseSessions } from "@/server/office/scripts/scriptStore";
import { listExamSessions } from "@/server/office/sessions/sessionQueries";
import { MAX_PAPER_BYTES } from "@/server/print/examPaper";

import { parseExamForm } from "./examForm";
import { renderExamForm, renderExamPage, renderExamsPage } from "./examPages";
import { createExam, getExam, listExams, setExamArchived, updateExam } from "./examStore";

export const EXAM_ROUTE = getExamPath(":examId");

export function loadExam(office: Office, request: FastifyRequest) {
  return getExam(office, readIdParam(request, "examId"));
}

export async function examRoutes(app: FastifyInstance): Promise<void> {
  registerPage(app, EXAMS_PATH, async (office) => renderExamsPage(await listExams(office)));

  registerForm(app, `${EXAMS_PATH}/new`, {
    maxUploadBytes: MAX_PAPER_BYTES,
    load: async () => null,
    render: renderExamForm,
    async submit(office, _exam, values) {
      const { id, summary } = await createExam(office, await parseExamForm(values));
      return { url: getExamPath(id), notice: summary };
    },
  });

  registerPage(app, EXAM_ROUTE, async (office, request) => {
    const exam = await loadExam(office, request);
    const sessions = await listExamSessions(office, exam.id);
    return renderExamPage(office, exam, await summariseSessions(office, sessions));
  });

  registerForm(app, `${EXAM_ROUTE}/edit`, {
    maxUploadBytes: MAX_PAPER_BYTES,
    load: loadExam,
    render: renderExamForm,
    async submit(office, { id }, values) {
      const { summary } = await updateExam(office, id, await parseExamForm(values));
      return { url: getExamPath(id), notice: summary };
    },
  });

  for (const action of ["archive", "restore"]) {
    registerAction(app, `${EXAM_ROUTE}/${action}`, async (office, request) => {
      const examId = readIdParam(request, "examId");
      const { summary } = await setExamArchived(office, examId, action === "archive");
      return { url: getExamPath(examId), notice: summary };
    });
  }
}
