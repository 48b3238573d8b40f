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

/** The context of a hands-free shot, where nobody looks at the screen between pages. */
export interface HandsFreeFacts {
  /** The student who received the previous page since the camera was opened. */
  previousStudentId: string | null;
  /** The sheet looks like one that was just filed under `previousStudentId`. */
  resemblesPreviousSheet: boolean;
  /** An earlier shot was still pending, and its answer may change the current student. */
  followsPendingShot: boolean;
}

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
  /** Absent if Hands-free was off. */
  handsFree?: HandsFreeFacts;
}

/** An answer to a banner. A shot stores its answers in order. Retake and Discard delete the shot. */
export type ShotAnswer =
  | { kind: "keep_wrong_paper" }
  | { kind: "keep_quality" }
  | { kind: "set_page_no"; pageNo: number }
  | { kind: "set_student"; studentId: string }
  /** Files a retake that shows another page as that page, and leaves the retake's target alone. */
  | { kind: "keep_different_page" }
  | { kind: "replace_duplicate"; pageIds: string[] }
  | { kind: "keep_both" }
  | { kind: "confirm_filing" };

export interface VerdictPage extends ActivePage {
  bookletId: string | null;
  /** Null for a page that another phone captured. */
  photoSha256: string | null;
  /** Epoch milliseconds. Gives the order in which a booklet's pages were turned. */
  capturedAt: number;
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

export type OwnerDoubt =
  /** Among named booklets, the page carries no booklet id. */
  | "id_unread"
  | "id_unknown"
  /** The booklet's owner is marked absent, so another child may have borrowed it. */
  | "owner_absent"
  /** The booklet's owner already has pages from another named booklet. */
  | "second_booklet"
  /** A retake or an extra sheet comes from another student's named booklet. */
  | "other_owner"
  /** The student has changed, but the page seems to continue the previous booklet. */
  | "previous_booklet"
  | "follows_pending_shot";

/** A question or refusal that the teacher must resolve before the shot is filed. */
export type ShotWarning =
  | { kind: "wrong_paper"; paperCode: string | null; pageCount: number | null }
  | { kind: "other_class"; className: string }
  | { kind: "out_of_range"; pageNo: number }
  | { kind: "poor_quality"; qualityFlags: QualityFlag[] }
  | { kind: "different_page"; pageNo: number; expectedPageNo: number }
  | { kind: "needs_page_no"; studentId: string; suggestedPageNo: number | null }
  /** `candidateIds` are student ids, the most likely first. */
  | { kind: "needs_student"; doubt: OwnerDoubt; candidateIds: string[] }
  /** The page fills a gap of `studentId`, but may equally open the next booklet. */
  | { kind: "booklet_restart"; studentId: string; pageNo: number }
  /** The shot's warning lapsed while it was pending. `decideVerdict` never returns this. */
  | { kind: "confirm_filing"; studentId: string; pageNo: number }
  | {
      kind: "duplicate";
      studentId: string;
      pageNo: number;
      pageIds: string[];
      canReplace: boolean;
      /** Where the same photo is already filed. */
      identicalPage: { studentId: string; pageNo: number } | null;
      /** Set if a new booklet seems to have begun. `filedPageIds` are its pages filed so far. */
      restart: { filedPageIds: string[] } | null;
    };

export type Verdict = { kind: "accepted"; filing: Filing } | ShotWarning;
