import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";

import { getOffice } from "@/server/office/http/authentication";
import { RequestRefusedError } from "@/server/office/http/requestRefusedError";
import { type Download, registerPage, sendDownload } from "@/server/office/http/routing";
import { type Office, recordActivity } from "@/server/office/office";
import { getScriptPath } from "@/server/office/paths";
import { loadScriptView, SCRIPT_ROUTE } from "@/server/office/scripts/scriptRoutes";
import { listScripts } from "@/server/office/scripts/scriptStore";
import { describeSession } from "@/server/office/sessions/sessionQueries";
import { loadSession, SESSION_ROUTE } from "@/server/office/sessions/sessionRoutes";

import { createClassZip } from "./classZip";
import { renderExportPage } from "./exportPage";
import { formatFileName, listScriptFileNames } from "./fileNames";
import { createReportCsv } from "./reportCsv";
import { createScriptPdf } from "./scriptPdf";

const namingQuerySchema = z.object({ naming: z.enum(["name", "number"]).catch("name") });

export async function exportRoutes(app: FastifyInstance): Promise<void> {
  function registerDownload(
    path: string,
    createDownload: (office: Office, request: FastifyRequest) => Promise<Download>,
  ): void {
    // A HEAD request would build the whole file and log a download.
    app.get(path, { exposeHeadRoute: false }, async (request, reply) =>
      sendDownload(reply, await createDownload(getOffice(request), request)),
    );
  }

  registerPage(app, `${SESSION_ROUTE}/export`, async (office, request) => {
    const session = await loadSession(office, request);
    return renderExportPage(session, await listScripts(office, session));
  });

  registerDownload(`${SESSION_ROUTE}/scripts.zip`, async (office, request) => {
    const session = await loadSession(office, request);
    const scripts = await listScripts(office, session);
    await recordActivity(office, {
      action: "export.zip",
      summary: `Downloaded the scripts of ${describeSession(session)}.`,
    });
    return {
      fileName: formatFileName([session.className, session.paperCode, "scripts"], "zip"),
      contentType: "application/zip",
      body: createClassZip(
        office.storage,
        session,
        scripts,
        namingQuerySchema.parse(request.query).naming,
      ),
    };
  });

  registerDownload(`${SESSION_ROUTE}/report.csv`, async (office, request) => {
    const session = await loadSession(office, request);
    await recordActivity(office, {
      action: "export.report",
      summary: `Downloaded the report of ${describeSession(session)}.`,
    });
    return {
      fileName: formatFileName([session.className, session.paperCode, "report"], "csv"),
      contentType: "text/csv; charset=utf-8",
      body: createReportCsv(session, await listScripts(office, session), "name"),
    };
  });

  registerDownload(`${SCRIPT_ROUTE}/script.pdf`, async (office, request) => {
    const { session, script } = await loadScriptView(office, request);
    const { id, displayName } = script.student;
    if (script.pages.length === 0)
      throw new RequestRefusedError(
        409,
        `${displayName} has no pages yet.`,
        getScriptPath(session.id, id),
      );

    const body = await createScriptPdf(office.storage, script);
    await recordActivity(office, {
      action: "export.script",
      summary: `Downloaded ${displayName}’s script (${describeSession(session)}).`,
    });
    return {
      fileName: listScriptFileNames([script], "name")[0],
      contentType: "application/pdf",
      body,
    };
  });
}
