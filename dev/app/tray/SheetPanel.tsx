import { useEffect, useState } from "react";

import { DEMO_SESSIONS } from "@/dev/demo/demoSchool";
import type { SampleKind } from "@/dev/start/sampleKinds";

import type { TrayCamera } from "./trayCamera";

const [{ exam, classGroup }] = DEMO_SESSIONS;
/** Hands-free re-arms only after the previous sheet has left the view. */
const EMPTY_DESK_MS = 700;

const KIND_LABELS: [SampleKind, string][] = [
  ["plain", "Straight"],
  ["angled", "Angled"],
  ["wrong-paper", "Wrong paper"],
  ["no-code", "No code"],
  ["no-number", "No number"],
  ["blurred", "Blurred"],
];

interface SheetPanelProps {
  camera: TrayCamera;
  toolsUrl: string;
}

export function SheetPanel({ camera, toolsUrl }: SheetPanelProps) {
  const [sample, setSample] = useState({ kind: "angled" as SampleKind, sheetIndex: 0 });
  const [error, setError] = useState<string | null>(null);
  const { pageNo, bookletNo } = locateSheet(sample.sheetIndex);

  useEffect(() => {
    const controller = new AbortController();
    showSample(camera, toolsUrl, sample, controller.signal).then(
      () => setError(null),
      () => controller.signal.aborted || setError("No sample sheet. Is npm run dev still running?"),
    );
    return () => controller.abort();
  }, [camera, toolsUrl, sample]);

  function reportResult(action: Promise<void>, failureText: string) {
    action.then(
      () => setError(null),
      () => setError(failureText),
    );
  }

  function turnPage(offset: number) {
    setSample({
      kind: sample.kind === "angled" ? "angled" : "plain",
      sheetIndex: sample.sheetIndex + offset,
    });
  }

  return (
    <section>
      <h2>In front of the camera</h2>
      <div className="tray-camera">
        <div ref={(element) => element?.replaceChildren(camera.canvas)} />
        <div>
          <p>
            {classGroup.name} · {exam.title}
            <br />
            <strong>
              Booklet {bookletNo}, page {pageNo} of {exam.pageCount}
            </strong>
          </p>
          <div className="tray-buttons">
            <button disabled={sample.sheetIndex === 0} onClick={() => turnPage(-1)}>
              Previous
            </button>
            <button className="tray-primary" onClick={() => turnPage(1)}>
              Next page
            </button>
            {KIND_LABELS.map(([kind, label]) => (
              <button
                key={kind}
                aria-pressed={kind === sample.kind}
                onClick={() => setSample({ ...sample, kind })}
              >
                {label}
              </button>
            ))}
            <label>
              Your own photo
              <input
                type="file"
                accept="image/*"
                onChange={({ target }) => {
                  const file = target.files?.[0];
                  if (file)
                    reportResult(camera.showImage(file), "This browser cannot open that image.");
                  target.value = "";
                }}
              />
            </label>
            <button
              onClick={() => reportResult(camera.showWebcam(), "No webcam, or access was refused.")}
            >
              Your webcam
            </button>
          </div>
        </div>
      </div>
      {error && <p role="alert">{error}</p>}
    </section>
  );
}

function locateSheet(sheetIndex: number) {
  return {
    pageNo: (sheetIndex % exam.pageCount) + 1,
    bookletNo: Math.floor(sheetIndex / exam.pageCount) + 1,
  };
}

async function showSample(
  camera: TrayCamera,
  toolsUrl: string,
  sample: { kind: SampleKind; sheetIndex: number },
  signal: AbortSignal,
): Promise<void> {
  const { pageNo, bookletNo } = locateSheet(sample.sheetIndex);

  async function fetchPhoto(kind: SampleKind): Promise<Blob> {
    const response = await fetch(
      `${toolsUrl}/sample?kind=${kind}&pageNo=${pageNo}&bookletNo=${bookletNo}`,
      { signal },
    );
    return response.blob();
  }

  await camera.showImage(await fetchPhoto("empty-desk"));
  const [photo] = await Promise.all([
    fetchPhoto(sample.kind),
    new Promise((resolve) => setTimeout(resolve, EMPTY_DESK_MS)),
  ]);
  signal.throwIfAborted();
  await camera.showImage(photo);
}
