import type { PageFlag, QualityFlag } from "./flags";
import type { Marker } from "./marker";
import type { ActivePage, StudentProgress } from "./status";

/** Why the camera was opened. */
export type ShotIntent =
  | { kind: "page" }
  /** Supersedes `pageId`. */
  | { kind: "retake"; pageId: string }
  /** Discards `pageId` if no upload of it has begun, else supersedes it. */
  | { kind: "replace"; pageId: string }
  | { kind: "extra"; afterPageNo: number };

/** What was known at the moment of the shot. Stored as JSON and never modified. */
export interface ShotFacts {
  /** The student on screen when the shutter fired. */
  studentId: string;
  intent: ShotIntent;
  marker: Marker | null;
  hasConflictingMarkers: boolean;
  footer: { pageNo: number; pageCount: number | null } | null;
  qualityFlags: QualityFlag[];
  /** Rendering is deterministic, so equal photo hashes imply equal stored pages. */
  photoSha256: string;
}

/** An answer to a banner. A shot stores its answers in order. Retake and Discard delete the shot. */
export type ShotAnswer =
  | { kind: "keep_wrong_paper" }
  | { kind: "keep_quality" }
  | { kind: "set_page_no"; pageNo: number }
  | { kind: "set_student"; studentId: string }
  | { kind: "replace_duplicate"; pageIds: string[] }
  | { kind: "keep_both" };

export interface VerdictPage extends ActivePage {
  bookletId: string | null;
  /** Null for a page that another phone captured. */
  photoSha256: string | null;
}

export interface VerdictStudent {
  id: string;
  rosterNo: number;
  /** The id printed on this student's named booklet. */
  bookletId: string | null;
  pages: readonly VerdictPage[];
  progress: StudentProgress;
}

/** The state of the class that a shot is checked against. */
export interface VerdictSession {
  exam: { paperCode: string; pageCount: number };
  students: readonly VerdictStudent[];
  otherClasses: readonly { className: string; bookletIds: readonly string[] }[];
}

/** Where and how an accepted shot is filed. */
export interface Filing {
  studentId: string;
  pageNo: number;
  flags: PageFlag[];
  supersedes: string[];
  paperCodeRead: string | null;
  bookletId: string | null;
}

/** A question or refusal that the teacher must resolve before the shot is filed. */
export type ShotWarning =
  | { kind: "wrong_paper"; paperCode: string | null; pageCount: number | null }
  | { kind: "out_of_range"; pageNo: number }
  | { kind: "poor_quality"; qualityFlags: QualityFlag[] }
  | { kind: "needs_page_no"; suggestedPageNo: number | null }
  | {
      kind: "duplicate";
      studentId: string;
      pageNo: number;
      pageIds: string[];
      canReplace: boolean;
    };

export type Verdict = { kind: "accepted"; filing: Filing } | ShotWarning;
