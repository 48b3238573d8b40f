import type { StudentKey } from "@/offline/api";
import type { AccountModel } from "@/offline/model/accountModel";
import type { JobSubject } from "@/offline/queue/jobStates";
import { OperationError, type PageKey } from "@/offline/types";
import type { PageView, SessionView, StudentView } from "@/offline/views";

// Each function throws `page_changed` if a sync or another action has removed what it looks for.

export function requireSession(model: AccountModel, sessionId: string): SessionView {
  const session = model.getSession(sessionId).getView();
  if (!session) throw new OperationError("page_changed", `Session ${sessionId} is not assigned`);
  return session;
}

export function requireStudent(model: AccountModel, key: StudentKey): StudentView {
  const { students } = requireSession(model, key.sessionId);
  const student = students.find(({ id }) => id === key.studentId);
  if (!student) {
    throw new OperationError("page_changed", `Student ${key.studentId} is not on the roster`);
  }
  return student;
}

export function requireJobSubject(model: AccountModel, key: StudentKey): JobSubject {
  return {
    sessionId: key.sessionId,
    studentId: key.studentId,
    studentName: requireStudent(model, key).displayName,
    className: requireSession(model, key.sessionId).className,
  };
}

export function requireActivePage(model: AccountModel, key: PageKey): PageView {
  for (const student of requireSession(model, key.sessionId).students) {
    const page = student.pages.find(({ id }) => id === key.id);
    if (page) return page;
  }
  throw new OperationError("page_changed", `Page ${key.id} is not active`);
}
