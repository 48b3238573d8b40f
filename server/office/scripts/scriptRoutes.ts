import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";

import { imageSizeSchema } from "@/contract/pages";
import { getOffice } from "@/server/office/http/authentication";
import type { Redirect } from "@/server/office/http/cookies";
import { checkboxSchema, parseForm } from "@/server/office/http/formValues";
import { readIdParam, registerAction, registerForm } from "@/server/office/http/routing";
import { createNotFoundError, type Office } from "@/server/office/office";
import { getCapturePath, getScriptPath } from "@/server/office/paths";
import { listPeople } from "@/server/office/people/peopleStore";
import type { Session } from "@/server/office/sessions/sessionQueries";
import { loadSession } from "@/server/office/sessions/sessionRoutes";
import { createThumbnail } from "@/server/pages/thumbnail";

import {
  type Correction,
  markPage,
  movePage,
  moveScript,
  restoreVersion,
  setAbsence,
} from "./corrections";
import { renderScriptPage, type ScriptView } from "./scriptPage";
import { getCapture, getScript, listScripts } from "./scriptStore";
import { type CaptureView, renderViewerPage } from "./viewerPage";

export const SCRIPT_ROUTE = getScriptPath(":sessionId", ":studentId");
const CAPTURE_ROUTE = getCapturePath({ sessionId: ":sessionId", id: ":captureId" });

const studentIdSchema = z.guid("Choose a student.").toLowerCase();
const scriptTargetSchema = z.object({
  studentId: studentIdSchema,
  firstPageId: z.string().catch(""),
});
const imageQuerySchema = z.object({ size: imageSizeSchema.catch("full") });

function createPageTargetSchema(pageCount: number) {
  const message = `Enter a page number from 1 to ${pageCount}.`;
  return z.object({
    studentId: studentIdSchema,
    pageNo: z.coerce.number(message).int(message).min(1, message).max(pageCount, message),
    isExtra: checkboxSchema,
  });
}

export async function loadScriptView(office: Office, request: FastifyRequest): Promise<ScriptView> {
  const session = await loadSession(office, request);
  const scripts = await listScripts(office, session);
  return { session, scripts, script: getScript(scripts, readIdParam(request, "studentId")) };
}

async function loadCaptureView(office: Office, request: FastifyRequest): Promise<CaptureView> {
  const session = await loadSession(office, request);
  const scripts = await listScripts(office, session);
  const capture = getCapture(scripts, readIdParam(request, "captureId"));
  const userNames = new Map(
    (await listPeople(office)).map(({ id, displayName }) => [id, displayName]),
  );
  return { session, scripts, capture, userNames, script: getScript(scripts, capture.studentId) };
}

function toRedirect({ url, summary }: Correction): Redirect {
  return { url, notice: summary };
}

export async function scriptRoutes(app: FastifyInstance): Promise<void> {
  function registerCorrection(
    path: string,
    idParam: string,
    correct: (office: Office, session: Session, id: string) => Promise<Correction>,
  ): void {
    registerAction(app, path, async (office, request) =>
      toRedirect(
        await correct(office, await loadSession(office, request), readIdParam(request, idParam)),
      ),
    );
  }

  registerForm(app, SCRIPT_ROUTE, {
    load: loadScriptView,
    render: renderScriptPage,
    async submit(office, { session, script }, values) {
      const target = parseForm(scriptTargetSchema, values);
      return toRedirect(await moveScript(office, session, script.student.id, target));
    },
  });
  registerCorrection(`${SCRIPT_ROUTE}/absent`, "studentId", (...args) => setAbsence(...args, true));
  registerCorrection(`${SCRIPT_ROUTE}/present`, "studentId", (...args) =>
    setAbsence(...args, false),
  );

  registerForm(app, CAPTURE_ROUTE, {
    load: loadCaptureView,
    render: renderViewerPage,
    async submit(office, { session, capture }, values) {
      const target = parseForm(createPageTargetSchema(session.pageCount), values);
      return toRedirect(await movePage(office, session, capture.id, target));
    },
  });
  registerCorrection(`${CAPTURE_ROUTE}/check`, "captureId", (...args) =>
    markPage(...args, "checked"),
  );
  registerCorrection(`${CAPTURE_ROUTE}/set-aside`, "captureId", (...args) =>
    markPage(...args, "set_aside"),
  );
  registerCorrection(`${CAPTURE_ROUTE}/restore`, "captureId", restoreVersion);

  app.get(`${CAPTURE_ROUTE}/image`, async (request, reply) => {
    const { db, storage, schoolId } = getOffice(request);
    const { storageKey } = await db
      .selectFrom("captures")
      .select("storageKey")
      .where("schoolId", "=", schoolId)
      .where("sessionId", "=", readIdParam(request, "sessionId"))
      .where("id", "=", readIdParam(request, "captureId"))
      .executeTakeFirstOrThrow(createNotFoundError);
    const jpeg = await storage.read(storageKey);
    const { size } = imageQuerySchema.parse(request.query);
    return reply.type("image/jpeg").send(size === "thumbnail" ? await createThumbnail(jpeg) : jpeg);
  });
}
