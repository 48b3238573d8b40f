import type { AccountContext } from "@/offline/accountContext";
import { Mutex } from "@/offline/async";
import type { AccountModel } from "@/offline/model/accountModel";
import { type DisplayNames, isAcceptedShot, type ShotRow } from "@/offline/storage/rows";
import { type NewShot, OperationError, type ShotService } from "@/offline/types";
import { RESERVED_STORAGE_BYTES } from "@/rules/retention";
import { decideVerdict } from "@/rules/verdict";

import { expandSupersedes } from "./captureChanges";
import { requireSession } from "./lookups";
import type { PageRenderer } from "./pageRenderer";

export function createShotService(context: AccountContext, renderer: PageRenderer): ShotService {
  const { model, writeLock } = context;
  // Verdicts are decided in the order of the shots, however long each photo takes to write.
  const saveMutex = new Mutex();

  return {
    async saveShot(newShot) {
      const save = saveMutex.runExclusive(() => storeShot(context, newShot));
      renderer.pauseUntilSettled(save);
      let shot: ShotRow;
      try {
        shot = await save;
      } catch (error) {
        newShot.photo.dispose();
        throw error;
      }
      if (isAcceptedShot(shot)) renderer.scheduleRender(shot.id, newShot.photo);
      else newShot.photo.dispose();
      return { shotId: shot.id, verdict: shot.verdict };
    },

    answerShot: (shotId, answer) =>
      writeLock.runExclusive(async () => {
        const stored = model.shots.get(shotId);
        if (!stored || stored.verdict.kind === "accepted") {
          throw new OperationError("page_changed", `Shot ${shotId} is not pending`);
        }
        const shot = decideShot(model, { ...stored, answers: [...stored.answers, answer] });
        await context.commitChanges({ shots: [shot] });
        renderer.scheduleRender(shotId);
        return { shotId, verdict: shot.verdict };
      }),

    discardShot: (shotId) =>
      writeLock.runExclusive(async () => {
        const shot = model.shots.get(shotId);
        if (!shot || shot.verdict.kind === "accepted") return;
        await context.commitChanges({ deletedShotIds: [shotId], deletedPaths: [shot.photo.path] });
      }),
  };
}

/** Also works after a 401 has closed the account, so that a shot in progress is not lost. */
async function storeShot(context: AccountContext, newShot: NewShot): Promise<ShotRow> {
  const { clock, crypto } = context.ports;
  const { bytes, width, height } = newShot.photo;
  const capturedAt = clock.getWallTime();

  const [photoSha256, freeBytes] = await Promise.all([
    crypto.computeSha256(bytes),
    // If free space cannot be measured, the write itself decides.
    context.checkFreeBytes().catch(() => Infinity),
  ]);
  if (freeBytes - bytes.length < RESERVED_STORAGE_BYTES) {
    throw new OperationError("storage_full", `Only ${freeBytes} bytes are free`);
  }

  const id = crypto.createUuid();
  const path = `photos/${id}.jpg`;
  // The teacher waits for this commit, so it goes ahead of background work.
  return context.writeFilesAndCommit([{ path, bytes }], "high", async () => {
    const shot = decideShot(context.model, {
      id,
      sessionId: newShot.sessionId,
      photo: { path, width, height, byteCount: bytes.length, corners: newShot.corners },
      geometry: newShot.geometry,
      facts: { ...newShot.facts, photoSha256 },
      answers: [],
      capturedAt,
    });
    await context.commitChanges({ shots: [shot] });
    return shot;
  });
}

function decideShot(
  model: AccountModel,
  shot: Omit<ShotRow, "verdict" | keyof DisplayNames>,
): ShotRow {
  const session = requireSession(model, shot.sessionId);
  let verdict = decideVerdict(shot.facts, shot.answers, session);
  if (verdict.kind === "accepted") {
    const supersedes = expandSupersedes(model, verdict.filing.supersedes);
    verdict = { ...verdict, filing: { ...verdict.filing, supersedes } };
  }
  const { studentId } = verdict.kind === "accepted" ? verdict.filing : shot.facts;
  const studentName = session.students.find(({ id }) => id === studentId)?.displayName ?? "";
  return { ...shot, verdict, studentName, className: session.className };
}
