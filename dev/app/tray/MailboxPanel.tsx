import { useEffect, useState } from "react";

import { DEMO_USERS } from "@/dev/demo/demoSchool";
import type { MailboxMessage } from "@/dev/services/mailbox";

const POLL_INTERVAL_MS = 1000;

interface MailboxPanelProps {
  serverUrl: string;
  toolsUrl: string;
}

export function MailboxPanel({ serverUrl, toolsUrl }: MailboxPanelProps) {
  const [messages, setMessages] = useState<MailboxMessage[] | null>([]);

  useEffect(() => {
    const timer = setInterval(() => {
      fetch(`${toolsUrl}/messages`)
        .then((response) => response.json())
        .then(setMessages, () => setMessages(null));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [toolsUrl]);

  return (
    <>
      <section>
        <h2>Sign in as</h2>
        <dl>
          <dt>Teacher</dt>
          <dd>{DEMO_USERS.teacher.email}</dd>
          <dt>Another teacher</dt>
          <dd>{DEMO_USERS.secondTeacher.email}</dd>
          <dt>
            <a href={`${serverUrl}/office`} target="_blank" rel="noreferrer">
              School office
            </a>
          </dt>
          <dd>{DEMO_USERS.administrator.email}</dd>
        </dl>
      </section>
      <section aria-live="polite">
        <h2>Mailbox</h2>
        {messages === null && <p role="alert">No mailbox. Is npm run dev still running?</p>}
        {messages?.length === 0 && <p>Sign-in codes arrive here.</p>}
        {messages?.map(({ to, code, receivedAt }) => (
          <p key={receivedAt}>
            <code>{code}</code> {to} · {new Date(receivedAt).toLocaleTimeString()}
          </p>
        ))}
      </section>
    </>
  );
}
