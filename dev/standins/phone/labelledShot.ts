import type { NewShot } from "@/offline/types";
import type { SessionView } from "@/offline/views";
import type { Quad } from "@/vision/types";

import { createLabelledPhoto } from "./labelledImages";

export const WHOLE_PHOTO: Quad = [
  { x: 0, y: 0 },
  { x: 3000, y: 0 },
  { x: 3000, y: 4000 },
  { x: 0, y: 4000 },
];

export interface LabelledShotOptions extends Partial<NewShot["facts"]> {
  label: string;
  studentId: string;
  pageNo: number;
}

/** A sharp photo of one page of the session's exam, unless `options` overrides its facts. */
export function createLabelledShot(session: SessionView, options: LabelledShotOptions): NewShot {
  const { label, pageNo, ...facts } = options;
  const { paperCode, pageCount } = session.exam;
  return {
    sessionId: session.id,
    photo: createLabelledPhoto(label),
    corners: WHOLE_PHOTO,
    geometry: { corners: WHOLE_PHOTO },
    facts: {
      intent: { kind: "page" },
      marker: { paperCode, pageNo, pageCount, bookletId: null },
      hasConflictingMarkers: false,
      footer: null,
      qualityFlags: [],
      ...facts,
    },
  };
}
