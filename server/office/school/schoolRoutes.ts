import type { FastifyInstance } from "fastify";
import { z } from "zod";

import { revokeToken } from "@/server/auth/tokens";
import { getOffice } from "@/server/office/http/authentication";
import { consumeNotice, TOKEN_COOKIE } from "@/server/office/http/cookies";
import { parseForm } from "@/server/office/http/formValues";
import { registerForm, registerPage } from "@/server/office/http/routing";
import { SCHOOL_PATH, SIGN_IN_PATH, SIGN_OUT_PATH } from "@/server/office/paths";

import { renderSchoolForm, renderSchoolPage } from "./schoolPages";
import { listAuditEntries, schoolSchema, updateSchool } from "./schoolStore";

const auditQuerySchema = z.object({
  before: z
    .string()
    .regex(/^\d{1,18}$/)
    .optional()
    .catch(undefined),
});

export async function schoolRoutes(app: FastifyInstance): Promise<void> {
  registerPage(app, SCHOOL_PATH, async (office, request) => {
    const { before } = auditQuerySchema.parse(request.query);
    return renderSchoolPage(office, await listAuditEntries(office, before));
  });

  registerForm(app, `${SCHOOL_PATH}/edit`, {
    load: async () => null,
    render: (office, _subject, form) => renderSchoolForm(office, form),
    async submit(office, _subject, values) {
      const { summary } = await updateSchool(office, parseForm(schoolSchema, values));
      return { url: SCHOOL_PATH, notice: summary };
    },
  });

  app.post(SIGN_OUT_PATH, async (request, reply) => {
    await revokeToken(getOffice(request).db, request.cookies[TOKEN_COOKIE] ?? "");
    // The next user of this browser must not see a pending notice.
    consumeNotice(reply);
    return reply.clearCookie(TOKEN_COOKIE).redirect(SIGN_IN_PATH, 303);
  });
}
