import sharp from "sharp";

import type { Student } from "@/server/office/classes/studentStore";
import { type Exam, getExam } from "@/server/office/exams/examStore";
import { formatFileName } from "@/server/office/exports/fileNames";
import type { Download } from "@/server/office/http/routing";
import { applyChange, type Office } from "@/server/office/office";
import { describeSession, type Session } from "@/server/office/sessions/sessionQueries";
import { formatCount } from "@/server/office/wording";
import { createBookletPdf } from "@/server/print/bookletPdf";
import { createLinedPaper } from "@/server/print/linedPaper";
import { renderPdfPages } from "@/server/print/pdfRendering";
import type { SheetFormat } from "@/server/print/sheetLayout";

import { assignBookletIds, recordPrintedRosterNos } from "./bookletStore";

const PREVIEW_PIXELS = 1000;

export interface PrintSettings {
  /** For a lined booklet. A school's own PDF keeps its size. */
  sheetFormat: SheetFormat;
  isDoubleSided: boolean;
}

function loadPaper({ storage }: Office, exam: Exam, sheetFormat: SheetFormat): Promise<Uint8Array> {
  return exam.sourcePdfKey ? storage.read(exam.sourcePdfKey) : createLinedPaper(exam, sheetFormat);
}

/** Returns the exam as it stands once its code and page count can no longer change. */
async function freezeExam(office: Office, examId: string): Promise<Exam> {
  const exam = await getExam(office, examId);
  await office.db
    .updateTable("exams")
    .set({ printedAt: exam.printedAt ?? new Date() })
    .where("id", "=", exam.id)
    .execute();
  return exam;
}

export async function printMaster(
  office: Office,
  examId: string,
  { sheetFormat, isDoubleSided }: PrintSettings,
): Promise<Download> {
  const { exam } = await applyChange(office, async (transaction) => {
    const exam = await freezeExam(transaction, examId);
    return { exam, action: "exam.print", summary: `Made a master of ${exam.title} to photocopy.` };
  });
  const paper = await loadPaper(office, exam, sheetFormat);
  return {
    fileName: formatFileName([exam.title, exam.paperCode, "master"], "pdf"),
    contentType: "application/pdf",
    body: await createBookletPdf({ exam, paper, booklets: null, isDoubleSided }),
  };
}

export async function printNamedBooklets(
  office: Office,
  session: Session,
  students: readonly Student[],
  { sheetFormat, isDoubleSided, showsNames }: PrintSettings & { showsNames: boolean },
): Promise<Download> {
  const { exam, bookletIds } = await applyChange(office, async (transaction) => {
    const exam = await freezeExam(transaction, session.examId);
    const bookletIds = await assignBookletIds(transaction, session.id, students);
    await recordPrintedRosterNos(transaction, session.id, students);
    const bookletCount = formatCount(
      students.length,
      showsNames ? "named booklet" : "numbered booklet",
    );
    const summary = `Made ${bookletCount} of ${describeSession(session)}.`;
    return { exam, bookletIds, action: "session.print", summary };
  });
  const booklets = students.map(({ id, rosterNo, displayName }) => ({
    bookletId: bookletIds.get(id)!,
    rosterNo,
    displayName: showsNames ? displayName : null,
  }));
  const paper = await loadPaper(office, exam, sheetFormat);
  const description = students.length === 1 ? `booklet ${students[0].rosterNo}` : "booklets";
  return {
    fileName: formatFileName([session.className, exam.paperCode, description], "pdf"),
    contentType: "application/pdf",
    body: await createBookletPdf({ exam, paper, booklets, isDoubleSided }),
  };
}

/** Returns a PNG of the master's first page. Unlike printing, this does not freeze the exam. */
export async function renderFirstPage(office: Office, exam: Exam): Promise<Buffer> {
  const pdf = await createBookletPdf({
    exam,
    paper: await loadPaper(office, exam, "a4"),
    booklets: null,
  });
  const [{ data, width, height }] = await renderPdfPages(pdf, {
    longSidePixels: PREVIEW_PIXELS,
    maxPageCount: 1,
  });
  return sharp(data, { raw: { width, height, channels: 1 } })
    .png()
    .toBuffer();
}
