import { DEMO_SESSIONS, DEMO_USERS } from "@/dev/demo/demoSchool";
import type { Phone } from "@/dev/harness/phone";
import {
  capturePhoto,
  getButton,
  openClass,
  openStudent,
  signIn,
} from "@/dev/harness/teacherActions";
import type { TestServer } from "@/dev/services/testServer";
import { renderSamplePhoto } from "@/dev/start/samplePhoto";

/** Class 7B, sitting the 12-page paper MTH7B2. */
export const [DEMO_SESSION] = DEMO_SESSIONS;

/** Signs in as the demo teacher and opens Student capture for roster number 1. */
export async function openFirstStudent({ page }: Phone, server: TestServer) {
  await signIn(page, server.mailbox, DEMO_USERS.teacher.email);
  await openClass(page, DEMO_SESSION.classGroup.name);
  await openStudent(page, 1);
}

/** Photographs each page and waits for its cell to fill. */
export async function capturePages(phone: Phone, pageNos: number[]) {
  for (const pageNo of pageNos) {
    await capturePhoto(phone, await renderSamplePhoto("plain", pageNo));
    await getButton(phone.page, `Page ${pageNo}, captured`).waitFor();
  }
}

export function listCaptures(server: TestServer) {
  return server.db.selectFrom("captures").selectAll().orderBy("capturedAt").execute();
}
