import { z } from "zod";

import { MAX_PAGE_COUNT, PAPER_CODE_PATTERN } from "@/rules/marker";
import { createTextSchema } from "@/server/office/fields";
import { FormError, type FormValues, parseForm } from "@/server/office/http/formValues";
import { getUploadedFile } from "@/server/office/http/uploads";
import { PaperRefusedError, type PreparedPaper, preparePaper } from "@/server/print/examPaper";

const PAGE_COUNT_MESSAGE = `Enter a number from 1 to ${MAX_PAGE_COUNT}.`;

const examSchema = z.object({
  title: createTextSchema("Enter a title for the exam."),
  paperCode: z
    .string()
    .trim()
    .toUpperCase()
    .refine(
      (code) => code === "" || PAPER_CODE_PATTERN.test(code),
      "Use exactly 6 letters (A to Z) and digits.",
    )
    .default(""),
  paperKind: z.enum(["pdf", "lined"], "Choose what students write on."),
});

const linedPaperSchema = z.object({
  pageCount: z.coerce
    .number(PAGE_COUNT_MESSAGE)
    .int(PAGE_COUNT_MESSAGE)
    .min(1, PAGE_COUNT_MESSAGE)
    .max(MAX_PAGE_COUNT, PAGE_COUNT_MESSAGE),
});

export type PaperInput =
  | { kind: "lined"; pageCount: number }
  | ({ kind: "new_pdf"; fileName: string } & PreparedPaper)
  | { kind: "current_pdf" };

export interface ExamInput {
  title: string;
  /** Null keeps the exam's code, or generates one for a new exam. */
  paperCode: string | null;
  paper: PaperInput;
}

async function readPdfInput(values: FormValues): Promise<PaperInput> {
  const file = getUploadedFile(values, "file");
  if (file === null) return { kind: "current_pdf" };
  try {
    return { kind: "new_pdf", fileName: file.fileName, ...(await preparePaper(file.bytes)) };
  } catch (error) {
    throw error instanceof PaperRefusedError ? new FormError({ file: error.message }) : error;
  }
}

/** Rejects with a `FormError` if a field is invalid or the PDF is refused. */
export async function parseExamForm(values: FormValues): Promise<ExamInput> {
  const { title, paperCode, paperKind } = parseForm(examSchema, values);
  const paper: PaperInput =
    paperKind === "lined"
      ? { kind: "lined", ...parseForm(linedPaperSchema, values) }
      : await readPdfInput(values);
  return { title, paperCode: paperCode || null, paper };
}
