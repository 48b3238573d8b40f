import { randomUUID } from "node:crypto";

import { FormError } from "@/server/office/http/formValues";
import { applyChange, type Change, createNotFoundError, type Office } from "@/server/office/office";
import { generateCode } from "@/server/office/randomCode";
import { describeEdits, formatCount } from "@/server/office/wording";

import type { ExamInput, PaperInput } from "./examForm";

const PAPER_CODE_LENGTH = 6;
const PAPER_CODE_PREFIX_LENGTH = 3;

export type Exam = Awaited<ReturnType<typeof getExam>>;
type PaperColumns = Pick<Exam, "pageCount" | "sourcePdfKey" | "sourcePdfName" | "shrunkPageNos">;

function selectExams({ db, schoolId }: Office) {
  return db
    .selectFrom("exams")
    .where("exams.schoolId", "=", schoolId)
    .selectAll()
    .select((eb) => {
      const captures = eb
        .selectFrom("sessions")
        .innerJoin("captures", "captures.sessionId", "sessions.id")
        .select("captures.id")
        .whereRef("sessions.examId", "=", "exams.id");
      return eb
        .or([eb("printedAt", "is not", null), eb.exists(captures)])
        .$castTo<boolean>()
        .as("isFrozen");
    });
}

/** Newest first. */
export function listExams(office: Office): Promise<Exam[]> {
  return selectExams(office).orderBy("createdAt", "desc").execute();
}

export function getExam(office: Office, examId: string) {
  return selectExams(office).where("id", "=", examId).executeTakeFirstOrThrow(createNotFoundError);
}

function findExamByCode(office: Office, paperCode: string): Promise<Exam | undefined> {
  return selectExams(office).where("paperCode", "=", paperCode).executeTakeFirst();
}

async function generatePaperCode(office: Office, title: string): Promise<string> {
  const prefix = title
    .normalize("NFD")
    .toUpperCase()
    .replace(/[^A-Z]/g, "")
    .slice(0, PAPER_CODE_PREFIX_LENGTH);
  while (true) {
    const paperCode = prefix + generateCode(PAPER_CODE_LENGTH - prefix.length);
    if (!(await findExamByCode(office, paperCode))) return paperCode;
  }
}

async function assertCodeAvailable(office: Office, paperCode: string): Promise<void> {
  const other = await findExamByCode(office, paperCode);
  if (!other) return;
  throw new FormError({
    paperCode: `${other.title}${other.archivedAt ? " (archived)" : ""} already has this code.`,
  });
}

/**
 * Stores a new PDF, then calls `save` with the columns that describe `paper`, or with null to keep
 * the current PDF. The upload stays outside the transaction, which holds the school's lock.
 */
async function storePaper<Result>(
  { storage, schoolId }: Office,
  paper: PaperInput,
  save: (columns: PaperColumns | null) => Promise<Result>,
): Promise<Result> {
  if (paper.kind === "current_pdf") return save(null);
  const { pageCount } = paper;
  if (paper.kind === "lined")
    return save({ pageCount, sourcePdfKey: null, sourcePdfName: null, shrunkPageNos: [] });

  const sourcePdfKey = `${schoolId}/exams/${randomUUID()}.pdf`;
  await storage.put(sourcePdfKey, paper.pdf);
  try {
    return await save({
      pageCount,
      sourcePdfKey,
      sourcePdfName: paper.fileName,
      shrunkPageNos: paper.shrunkPageNos,
    });
  } catch (error) {
    // After any other error, the transaction may have committed.
    if (error instanceof FormError) await storage.delete(sourcePdfKey);
    throw error;
  }
}

function createMissingPdfError(): FormError {
  return new FormError({ file: "Choose the exam paper’s PDF." });
}

export function createExam(office: Office, input: ExamInput): Promise<Change & { id: string }> {
  return storePaper(office, input.paper, (columns) =>
    applyChange(office, async (transaction) => {
      if (columns === null) throw createMissingPdfError();
      const { title } = input;
      const paperCode = input.paperCode ?? (await generatePaperCode(transaction, title));
      await assertCodeAvailable(transaction, paperCode);

      const { id } = await transaction.db
        .insertInto("exams")
        .values({ schoolId: office.schoolId, title, paperCode, ...columns })
        .returning("id")
        .executeTakeFirstOrThrow();
      const summary = `Added the exam ${title} (${paperCode}, ${formatCount(columns.pageCount, "page")}).`;
      return { id, action: "exam.create", summary };
    }),
  );
}

/** The markers on printed sheets hold the code and the page count. */
function assertMarkerUnchanged(exam: Exam, updated: Exam): void {
  const reason = "This exam has been printed or captured, so";
  if (updated.paperCode !== exam.paperCode)
    throw new FormError({ paperCode: `${reason} its code stays ${exam.paperCode}.` });
  if (updated.pageCount === exam.pageCount) return;

  const message = `${reason} it must keep its ${formatCount(exam.pageCount, "page")}.`;
  throw new FormError(
    updated.sourcePdfKey
      ? { file: `${message} This PDF has ${updated.pageCount}.` }
      : { pageCount: message },
  );
}

export async function updateExam(
  office: Office,
  examId: string,
  input: ExamInput,
): Promise<Change> {
  const { replacedKey, ...change } = await storePaper(office, input.paper, (columns) =>
    applyChange(office, async (transaction) => {
      const exam = await getExam(transaction, examId);
      if (columns === null && exam.sourcePdfKey === null) throw createMissingPdfError();

      const edits = {
        title: input.title,
        paperCode: input.paperCode ?? exam.paperCode,
        ...columns,
      };
      const updated = { ...exam, ...edits };
      if (exam.isFrozen) assertMarkerUnchanged(exam, updated);
      if (updated.paperCode !== exam.paperCode)
        await assertCodeAvailable(transaction, updated.paperCode);
      await transaction.db.updateTable("exams").set(edits).where("id", "=", exam.id).execute();

      const isNewPaper = updated.sourcePdfKey !== exam.sourcePdfKey;
      const newPdfName =
        isNewPaper && updated.sourcePdfName
          ? `a new upload, ${updated.sourcePdfName}`
          : updated.sourcePdfName;
      const summary = describeEdits(exam.title, {
        title: [exam.title, updated.title],
        code: [exam.paperCode, updated.paperCode],
        pages: [exam.pageCount, updated.pageCount],
        PDF: [exam.sourcePdfName, newPdfName],
      });
      return { action: "exam.update", summary, replacedKey: isNewPaper ? exam.sourcePdfKey : null };
    }),
  );
  if (replacedKey) await office.storage.delete(replacedKey);
  return change;
}

export function setExamArchived(
  office: Office,
  examId: string,
  isArchived: boolean,
): Promise<Change> {
  return applyChange(office, async (transaction) => {
    const { id, title } = await getExam(transaction, examId);
    await transaction.db
      .updateTable("exams")
      .set({ archivedAt: isArchived ? new Date() : null })
      .where("id", "=", id)
      .execute();
    return isArchived
      ? { action: "exam.archive", summary: `Archived the exam ${title}.` }
      : { action: "exam.restore", summary: `Restored the exam ${title}.` };
  });
}
