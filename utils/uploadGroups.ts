import type { JobState, JobView, QueueView } from "@/offline/views";

import { groupBy } from "./collections";

/** In display order: what needs the teacher comes first. */
const SECTIONS: { state: JobState; title: string }[] = [
  { state: "failed", title: "Failed" },
  { state: "uploading", title: "Uploading" },
  { state: "waiting", title: "Waiting" },
  { state: "done", title: "Done today" },
];

/** One student's jobs in one state. Failed jobs also share their error and their kind of retry. */
export interface JobGroup {
  key: string;
  jobs: JobView[];
}

export interface UploadSection {
  key: JobState;
  title: string;
  jobCount: number;
  data: JobGroup[];
}

function getGroupKey({ state, sessionId, studentId, lastError, nextTryAt }: JobView): string {
  const failureKey = state === "failed" ? `${lastError}/${nextTryAt === null}` : "";
  return `${state}/${sessionId}/${studentId}/${failureKey}`;
}

export function groupJobs(jobs: readonly JobView[]): JobGroup[] {
  return Array.from(groupBy(jobs, getGroupKey), ([key, groupedJobs]) => ({
    key,
    jobs: groupedJobs,
  }));
}

/** Omits empty sections. */
export function listUploadSections(jobs: readonly JobView[]): UploadSection[] {
  return SECTIONS.map(({ state, title }) => {
    const sectionJobs = jobs.filter((job) => job.state === state);
    return { key: state, title, jobCount: sectionJobs.length, data: groupJobs(sectionJobs) };
  }).filter((section) => section.jobCount > 0);
}

/** Whether any job is running, or will run without the teacher's help. */
export function isQueueSending(jobs: readonly JobView[]): boolean {
  return jobs.some(({ state, nextTryAt }) =>
    state === "failed" ? nextTryAt !== null : state !== "done",
  );
}

export function countUnsentItems(queue: QueueView): number {
  return queue.unsentPageCount + queue.unsentChangeCount;
}
