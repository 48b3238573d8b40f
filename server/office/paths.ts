export const HOME_PATH = "/office";
export const SIGN_IN_PATH = "/office/sign-in";
export const SIGN_OUT_PATH = "/office/sign-out";
export const SESSIONS_PATH = "/office/sessions";
export const CLASSES_PATH = "/office/classes";
export const EXAMS_PATH = "/office/exams";
export const PEOPLE_PATH = "/office/people";
export const SCHOOL_PATH = "/office/school";

export function getSessionPath(sessionId: string): string {
  return `${SESSIONS_PATH}/${sessionId}`;
}

export function getScriptPath(sessionId: string, studentId: string): string {
  return `${getSessionPath(sessionId)}/students/${studentId}`;
}

export function getCapturePath(capture: { sessionId: string; id: string }): string {
  return `${getSessionPath(capture.sessionId)}/pages/${capture.id}`;
}

export function getClassPath(classId: string): string {
  return `${CLASSES_PATH}/${classId}`;
}

export function getStudentPath(studentId: string): string {
  return `/office/students/${studentId}`;
}

export function getExamPath(examId: string): string {
  return `${EXAMS_PATH}/${examId}`;
}

export function getPersonPath(userId: string): string {
  return `${PEOPLE_PATH}/${userId}`;
}
