import { MAX_NAME_LENGTH } from "@/server/office/fields";
import type { FormState } from "@/server/office/http/formValues";
import { describeSizeLimit, UploadedFile } from "@/server/office/http/uploads";
import { type Html, html, type HtmlValue } from "@/server/web/html";

interface FieldOptions {
  name: string;
  label: string;
  hint?: HtmlValue;
  /** Additional attributes of the control. */
  attributes?: HtmlValue;
}

export interface Choice {
  value: string;
  label: string;
  hint?: HtmlValue;
  /** Fields that are shown only while this choice is selected. */
  detail?: HtmlValue;
}

interface ChoicesOptions {
  name: string;
  label: string;
  type: "radio" | "checkbox";
  choices: readonly Choice[];
  isCompact?: boolean;
}

function listValues(form: FormState, name: string): string[] {
  return [form.values[name] ?? []].flat().map(String);
}

function renderError(form: FormState, name: string): HtmlValue {
  return (
    form.errors[name] &&
    html`<p class="field-error" id="${name}-error" role="alert">${form.errors[name]}</p>`
  );
}

function renderField(
  form: FormState,
  { name, label, hint, attributes }: FieldOptions,
  renderControl: (attributes: Html, value: string) => Html,
): Html {
  const error = form.errors[name];
  const descriptionIds = [error && `${name}-error`, hint && `${name}-hint`]
    .filter(Boolean)
    .join(" ");
  const controlAttributes = html`id="${name}" name="${name}" ${attributes}
  ${error && html`aria-invalid="true"`}
  ${descriptionIds && html`aria-describedby="${descriptionIds}"`}`;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    ${renderControl(controlAttributes, listValues(form, name)[0] ?? "")} ${renderError(form, name)}
    ${hint && html`<p class="hint" id="${name}-hint">${hint}</p>`}
  </div>`;
}

export function renderInput(form: FormState, options: FieldOptions): Html {
  return renderField(
    form,
    options,
    (attributes, value) =>
      html`<input class="input" value="${value}" autocomplete="off" ${attributes} />`,
  );
}

export function renderNameInput(form: FormState, options: Omit<FieldOptions, "attributes">): Html {
  return renderInput(form, {
    ...options,
    attributes: html`dir="auto" maxlength="${MAX_NAME_LENGTH}" required`,
  });
}

export function renderTextArea(form: FormState, options: FieldOptions): Html {
  return renderField(
    form,
    options,
    (attributes, value) => html`<textarea class="input" ${attributes}>${value}</textarea>`,
  );
}

export function renderFileInput(
  form: FormState,
  options: FieldOptions & { accept: string; maxBytes: number },
): Html {
  const { name, accept, maxBytes } = options;
  // A browser never fills a file input again, so a chosen file would be lost without notice.
  const file = form.values[name];
  const reminder =
    file instanceof UploadedFile
      ? `Choose ${file.fileName} again: it has not been saved.`
      : undefined;
  return renderField(
    { ...form, errors: { [name]: form.errors[name] ?? reminder } },
    options,
    (attributes) =>
      html`<input
        class="input"
        type="file"
        accept="${accept}"
        data-max-bytes="${maxBytes}"
        data-size-message="${describeSizeLimit(maxBytes)}"
        ${attributes}
      />`,
  );
}

export function renderSelect(
  form: FormState,
  options: FieldOptions & { choices: readonly Choice[] },
): Html {
  return renderField(
    form,
    options,
    (attributes, selectedValue) =>
      html`<select class="input" required ${attributes}>
        <option value="">Choose…</option>
        ${options.choices.map(({ value, label }) => html`<option value="${value}" ${value === selectedValue && "selected"}>${label}</option>`)}
      </select>`,
  );
}

function renderChoice(
  form: FormState,
  name: string,
  type: ChoicesOptions["type"],
  choice: Choice,
): Html {
  const { value, label, hint, detail } = choice;
  const isChecked = listValues(form, name).includes(value);
  return html`<div class="choice-group">
    <label class="choice">
      <input
        type="${type}"
        name="${name}"
        value="${value}"
        ${isChecked && "checked"}
        ${form.errors[name] && html`aria-invalid="true" aria-describedby="${name}-error"`}
      />
      <span>${label} ${hint && html`<span class="hint">${hint}</span>`}</span>
    </label>
    ${detail && html`<div class="choice-detail">${detail}</div>`}
  </div>`;
}

export function renderChoices(
  form: FormState,
  { name, label, type, choices, isCompact }: ChoicesOptions,
): Html {
  return html`<fieldset class="stack tight">
    <legend>${label}</legend>
    ${renderError(form, name)}
    <div class="${isCompact && "compact"} choices">
      ${choices.map((choice) => renderChoice(form, name, type, choice))}
    </div>
  </fieldset>`;
}

export function renderCheckbox(
  form: FormState,
  { name, label, hint }: Omit<FieldOptions, "attributes">,
): Html {
  return html`<div class="stack tight">
    ${renderChoice(form, name, "checkbox", { value: "true", label, hint })}
    ${renderError(form, name)}
  </div>`;
}
