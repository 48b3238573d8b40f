import { createHash } from "node:crypto";

import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { unparse as formatCsv } from "papaparse";

import { getOffice } from "@/server/office/http/authentication";
import { sendRedirect } from "@/server/office/http/cookies";
import {
  createFormState,
  FormError,
  type FormState,
  type FormValues,
  readFormValues,
} from "@/server/office/http/formValues";
import { registerPage, sendPage } from "@/server/office/http/routing";
import { getUploadedFile } from "@/server/office/http/uploads";
import { applyChange, type Change, type Office } from "@/server/office/office";

import { ImportError } from "./importError";
import {
  type ImportPageText,
  type PlanView,
  renderImportForm,
  renderImportPreview,
} from "./importPages";
import type { ParsedList } from "./listRecords";
import { type ListSource, MAX_LIST_BYTES } from "./tables";

/** URL encoding takes up to three bytes for one. */
const MAX_FORM_BYTES = 3 * MAX_LIST_BYTES;
const STALE_PLAN_MESSAGE =
  "Something has changed since your preview, so nothing was saved. Please check it again.";

/** What differs between importing a roster and a staff list. */
export interface ListImporter<Row, Plan> {
  text: ImportPageText;
  parseList(source: ListSource): Promise<ParsedList<Row>>;
  /** Returns cells by heading, which `parseList` reads back as the same row. */
  serializeRow(row: Row): Record<string, string | number | null>;
  createPlan(office: Office, rows: readonly Row[]): Promise<Plan>;
  renderPlan(plan: Plan, form: FormState): PlanView;
  /** Runs in the transaction in which `plan` was created. */
  savePlan(office: Office, plan: Plan, values: FormValues): Promise<Change>;
}

function hashPlan(plan: unknown): string {
  return createHash("sha256").update(JSON.stringify(plan)).digest("base64url");
}

function getListSource(values: FormValues): ListSource {
  const file = getUploadedFile(values, "file");
  const pastedRows = String(values.pastedRows ?? "");
  const hasPastedRows = pastedRows.trim() !== "";
  if (file && hasPastedRows)
    throw new FormError({ pastedRows: "Use either a file or pasted rows, not both." });
  if (!file && !hasPastedRows)
    throw new FormError({ file: "Choose a file, or paste some rows below." });
  return file?.bytes ?? pastedRows;
}

async function createPreview<Row, Plan>(
  office: Office,
  importer: ListImporter<Row, Plan>,
  { rows, notes }: ParsedList<Row>,
  form: FormState,
) {
  const plan = await importer.createPlan(office, rows);
  return renderImportPreview(office, importer.text, {
    ...importer.renderPlan(plan, form),
    notes,
    warning: form.errors.planHash,
    csv: formatCsv(rows.map(importer.serializeRow)),
    planHash: hashPlan(plan),
  });
}

async function previewList<Row, Plan>(
  reply: FastifyReply,
  importer: ListImporter<Row, Plan>,
  values: FormValues,
) {
  const list = await importer.parseList(getListSource(values));
  return sendPage(
    reply,
    await createPreview(getOffice(reply.request), importer, list, createFormState()),
  );
}

/** Saves the list only if the plan is still the one that the user saw. */
async function saveList<Row, Plan>(
  reply: FastifyReply,
  importer: ListImporter<Row, Plan>,
  values: FormValues,
) {
  const office = getOffice(reply.request);
  const { rows } = await importer.parseList(String(values.csv ?? ""));
  try {
    const { summary } = await applyChange(office, async (transaction) => {
      const plan = await importer.createPlan(transaction, rows);
      if (hashPlan(plan) !== values.planHash) throw new FormError({ planHash: STALE_PLAN_MESSAGE });
      return importer.savePlan(transaction, plan, values);
    });
    return sendRedirect(reply, { url: importer.text.listUrl, notice: summary });
  } catch (error) {
    if (!(error instanceof FormError)) throw error;
    const form = { values, errors: error.errors };
    return sendPage(reply, await createPreview(office, importer, { rows, notes: [] }, form), 422);
  }
}

/** Registers the form, the preview and the save step under `listPath`. */
export function registerImport<Row, Plan>(
  app: FastifyInstance,
  listPath: string,
  loadImporter: (office: Office, request: FastifyRequest) => Promise<ListImporter<Row, Plan>>,
): void {
  function registerStep(path: string, runStep: typeof previewList<Row, Plan>): void {
    const options = { bodyLimit: MAX_FORM_BYTES, config: { maxUploadBytes: MAX_LIST_BYTES } };
    app.post(path, options, async (request, reply) => {
      const office = getOffice(request);
      const importer = await loadImporter(office, request);
      const values = readFormValues(request);
      try {
        return await runStep(reply, importer, values);
      } catch (error) {
        if (!(error instanceof ImportError || error instanceof FormError)) throw error;
        const errors = error instanceof FormError ? error.errors : {};
        const problems = error instanceof ImportError ? error.problems : [];
        return sendPage(
          reply,
          renderImportForm(office, importer.text, { values, errors }, problems),
          422,
        );
      }
    });
  }

  registerPage(app, `${listPath}/import`, async (office, request) => {
    const { text } = await loadImporter(office, request);
    return renderImportForm(office, text, createFormState());
  });
  registerStep(`${listPath}/import`, previewList);
  registerStep(`${listPath}/import/save`, saveList);
}
