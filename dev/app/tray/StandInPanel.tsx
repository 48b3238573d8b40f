import { useStore } from "zustand";

import { DEMO_USERS } from "@/dev/demo/demoSchool";
import type { UploadBehavior } from "@/dev/standins/standInApi";

import type { StandInControls } from "../standInBackend";

const UPLOAD_CHOICES: [string, UploadBehavior][] = [
  ["Accept", { outcome: "accept", delayMs: 0 }],
  ["Delay 5 s", { outcome: "accept", delayMs: 5000 }],
  ["Fail", { outcome: "fail", delayMs: 0 }],
  ["Refuse", { outcome: "refuse", delayMs: 0 }],
];

export function StandInPanel({ controls }: { controls: StandInControls }) {
  const { email, outcome, delayMs } = useStore(controls);
  return (
    <>
      <section>
        <h2>The next sign-in is</h2>
        <div className="tray-buttons">
          {Object.values(DEMO_USERS).map((user) => (
            <button
              key={user.id}
              aria-pressed={user.email === email}
              onClick={() => controls.setState({ email: user.email })}
            >
              {user.isTeacher ? user.displayName : "Refused"}
            </button>
          ))}
        </div>
      </section>
      <section>
        <h2>Uploads</h2>
        <div className="tray-buttons">
          {UPLOAD_CHOICES.map(([label, behavior]) => (
            <button
              key={label}
              aria-pressed={behavior.outcome === outcome && behavior.delayMs === delayMs}
              onClick={() => controls.setState(behavior)}
            >
              {label}
            </button>
          ))}
        </div>
      </section>
    </>
  );
}
