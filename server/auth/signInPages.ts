import { renderDocument, renderLogo } from "@/server/web/document";
import { type Html, html, type HtmlValue } from "@/server/web/html";
import { SUBMIT_ONCE_SCRIPT_PATH } from "@/server/web/submitOnceScript";

import { CODE_LIFETIME_MINUTES } from "./codes";
import { RECOVERY_CODE_LENGTH } from "./recoveryCodes";
import { CODE_LENGTH } from "./signInCodes";

export interface SignInForm {
  /** GET shows the e-mail page; POST takes `email` and sends a code. */
  emailUrl: string;
  /** POST takes `email`, `challenge` and `code`. A recovery code has an empty `challenge`. */
  codeUrl: string;
  /** Two lines, the second in the accent colour. */
  headline: [string, string];
  hiddenFields?: HtmlValue;
}

function renderSignInLayout(title: string, headline: [string, string], content: Html): Html {
  return renderDocument({
    title,
    head: html`<script src="${SUBMIT_ONCE_SCRIPT_PATH}" defer></script>`,
    body: html`<main class="sign-in">
      ${renderLogo(72)}
      <h1>${headline[0]} <strong>${headline[1]}</strong></h1>
      ${content}
    </main>`,
  });
}

function renderError(message: string | undefined): HtmlValue {
  return message && html`<p class="alert" id="error" role="alert">${message}</p>`;
}

function renderErrorAttributes(message: string | undefined): HtmlValue {
  return message && html`aria-invalid="true" aria-describedby="error"`;
}

export function renderEmailPage(
  form: SignInForm,
  { email, error }: { email?: string; error?: string } = {},
): Html {
  return renderSignInLayout(
    "Sign in",
    form.headline,
    html`<form method="post" action="${form.emailUrl}">
        ${form.hiddenFields} ${renderError(error)}
        <label class="field">
          School e-mail address
          <input
            class="input"
            type="email"
            name="email"
            value="${email}"
            maxlength="254"
            autocomplete="off"
            autocapitalize="none"
            spellcheck="false"
            enterkeyhint="send"
            required
            autofocus
            ${renderErrorAttributes(error)}
          />
        </label>
        <button class="button primary">Send code</button>
      </form>
      <p class="muted">
        We will e-mail you a ${CODE_LENGTH}-digit code.<br />There is no password.
      </p>`,
  );
}

interface CodePageState {
  email: string;
  challenge: string;
  error?: string;
}

function renderCodeForms(
  form: SignInForm,
  { email, challenge, error }: CodePageState,
  digitCount: number,
): Html {
  const sharedFields = html`${form.hiddenFields}<input
      type="hidden"
      name="email"
      value="${email}"
    />`;
  return html`<form method="post" action="${form.codeUrl}">
      ${sharedFields}
      <input type="hidden" name="challenge" value="${challenge}" />
      ${renderError(error)}
      <label class="field">
        ${digitCount}-digit code
        <input
          class="input ${digitCount === CODE_LENGTH && "code-input"}"
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          enterkeyhint="go"
          maxlength="40"
          required
          autofocus
          ${renderErrorAttributes(error)}
        />
      </label>
      <button class="button primary">Sign in</button>
    </form>
    <form method="post" action="${form.emailUrl}">
      ${sharedFields}
      <button class="button">Send a new code</button>
      <a class="button text" href="${form.emailUrl}">Use a different address</a>
    </form>`;
}

export function renderCodePage(form: SignInForm, state: CodePageState): Html {
  return renderSignInLayout(
    "Enter your code",
    ["Check your e-mail.", "Enter your code."],
    html`<p class="muted">
        It works for ${CODE_LIFETIME_MINUTES} minutes. We sent it to<br />
        <strong>${state.email}</strong>
      </p>
      ${renderCodeForms(form, state, CODE_LENGTH)}`,
  );
}

export function renderRecoveryPage(
  form: SignInForm,
  state: Omit<CodePageState, "challenge">,
): Html {
  return renderSignInLayout(
    "Enter your longer code",
    ["Too many tries.", "Use your longer code."],
    html`<p class="muted">
        If <strong>${state.email}</strong> has an account, we have e-mailed it a longer code in the
        last ${CODE_LIFETIME_MINUTES} minutes.
      </p>
      ${renderCodeForms(form, { ...state, challenge: "" }, RECOVERY_CODE_LENGTH)}`,
  );
}

/** A dead end, from which the user returns to the app. */
export function renderSignInProblem(message: string): Html {
  return renderSignInLayout(
    "Sign in",
    ["We could not", "sign you in."],
    html`${renderError(message)}
      <p class="muted">Close this page, then start again from the Sheaf app.</p>`,
  );
}
