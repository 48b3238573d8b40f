import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";

import { cleanText, MAX_NAME_LENGTH } from "@/server/office/fields";
import { getOffice } from "@/server/office/http/authentication";
import { parseForm } from "@/server/office/http/formValues";
import {
  readIdParam,
  registerAction,
  registerForm,
  registerPage,
} from "@/server/office/http/routing";
import type { Office } from "@/server/office/office";
import { getSessionPath, HOME_PATH, SESSIONS_PATH } from "@/server/office/paths";
import { listScripts, summariseSessions } from "@/server/office/scripts/scriptStore";
import { sendHtml } from "@/server/web/document";

import { type Board, renderBoardPage, renderLiveRegion } from "./boardPage";
import { renderHomePage } from "./homePage";
import { renderNewSessionForm, renderSessionForm } from "./sessionForms";
import { countSessions, getSession, listSessions, SESSION_STATES } from "./sessionQueries";
import {
  changeSessionState,
  createSession,
  listAssignableTeachers,
  listSessionOptions,
  newSessionSchema,
  SESSION_ACTIONS,
  type SessionAction,
  sessionEditSchema,
  updateSession,
} from "./sessionStore";
import { listSetupSteps } from "./setupSteps";

export const SESSION_ROUTE = getSessionPath(":sessionId");

const filterSchema = z.object({
  state: z.enum(SESSION_STATES).catch("open"),
  search: z
    .string()
    .overwrite((text) => cleanText(text).slice(0, MAX_NAME_LENGTH))
    .catch(""),
  page: z.coerce.number().pipe(z.int32().min(1)).catch(1),
});
const boardQuerySchema = z.object({ view: z.enum(["pages", "warnings"]).catch("pages") });
const newSessionQuerySchema = z.object({ examId: z.guid().optional().catch(undefined) });

export function loadSession(office: Office, request: FastifyRequest) {
  return getSession(office, readIdParam(request, "sessionId"));
}

async function loadBoard(office: Office, request: FastifyRequest): Promise<Board> {
  const session = await loadSession(office, request);
  return {
    session,
    scripts: await listScripts(office, session),
    ...boardQuerySchema.parse(request.query),
  };
}

export async function sessionRoutes(app: FastifyInstance): Promise<void> {
  registerPage(app, HOME_PATH, async (office, request) => {
    const filter = filterSchema.parse(request.query);
    return renderHomePage(office, {
      filter,
      counts: await countSessions(office, filter.search),
      summaries: await summariseSessions(office, await listSessions(office, filter)),
      setupSteps: await listSetupSteps(office),
    });
  });

  registerForm(app, `${SESSIONS_PATH}/new`, {
    load: async (office, request) => ({
      options: await listSessionOptions(office),
      ...newSessionQuerySchema.parse(request.query),
    }),
    render: renderNewSessionForm,
    async submit(office, _options, values) {
      const { id, summary } = await createSession(office, parseForm(newSessionSchema, values));
      return { url: getSessionPath(id), notice: summary };
    },
  });

  registerPage(app, SESSION_ROUTE, async (office, request) =>
    renderBoardPage(office, await loadBoard(office, request)),
  );

  app.get(`${SESSION_ROUTE}/board`, async (request, reply) => {
    const { content, etag } = renderLiveRegion(await loadBoard(getOffice(request), request));
    reply.header("etag", etag);
    return request.headers["if-none-match"] === etag
      ? reply.code(304).send()
      : sendHtml(reply, content);
  });

  registerForm(app, `${SESSION_ROUTE}/edit`, {
    async load(office, request) {
      const session = await loadSession(office, request);
      return { session, teachers: await listAssignableTeachers(office, session) };
    },
    render: renderSessionForm,
    async submit(office, { session }, values) {
      const { summary } = await updateSession(
        office,
        session.id,
        parseForm(sessionEditSchema, values),
      );
      return { url: getSessionPath(session.id), notice: summary };
    },
  });

  for (const action of Object.keys(SESSION_ACTIONS) as SessionAction[]) {
    registerAction(app, `${SESSION_ROUTE}/${action}`, async (office, request) => {
      const session = await loadSession(office, request);
      const { summary } = await changeSessionState(office, session, action);
      return { url: getSessionPath(session.id), notice: summary };
    });
  }
}
