export const FORM_STYLES = `
fieldset { min-width: 0; margin: 0; padding: 0; border: 0; }
legend { margin-bottom: 8px; padding: 0; font-weight: 600; }
.form { gap: 22px; }
.field { align-content: start; grid-template-columns: minmax(0, 1fr); }
.field label { font-weight: 600; }
.field-pair { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(13rem, 100%), 1fr)); gap: 16px; }
.hint { display: block; color: var(--muted); font-size: 0.875rem; font-weight: 400; }
.field-error { color: var(--failed-text); font-weight: 600; }
.input[name="paperCode"] { font-family: "JetBrains Mono", ui-monospace, monospace; text-transform: uppercase; }
.input[readonly] { border-style: dashed; background: none; color: var(--muted); }
.input::placeholder { color: var(--muted); }
.card .input, .choice-group .input { background: var(--page); }
select.input, .card select.input {
  appearance: none; padding-right: 44px; text-overflow: ellipsis; cursor: pointer;
  background-image:
    linear-gradient(45deg, transparent 50%, var(--muted) 50%),
    linear-gradient(135deg, var(--muted) 50%, transparent 50%);
  background-position: right 22px center, right 16px center;
  background-size: 6px 6px; background-repeat: no-repeat;
}
textarea.input { min-height: 10rem; padding-block: 12px; resize: vertical; white-space: pre; }
.input[type="file"] { padding: 16px; border-style: dashed; cursor: pointer; }
.input::file-selector-button {
  min-height: 44px; margin-right: 14px; padding: 0 18px; border: 0; border-radius: 10px;
  background: var(--control); color: var(--foreground); font: inherit; font-weight: 600; cursor: pointer;
}
.search { display: flex; flex: 0 1 22rem; gap: 8px; }

.choices { display: grid; grid-template-columns: minmax(0, 1fr); gap: 8px; }
.choices.compact { grid-template-columns: repeat(auto-fit, minmax(min(15rem, 100%), 1fr)); }
.choice-group { border-radius: 12px; background: var(--card); }
.choice-group:has(> .choice :checked) { box-shadow: inset 0 0 0 2px var(--accent); }
.card .choice-group { background: var(--page); }
.choice { display: flex; align-items: center; gap: 14px; min-height: 52px; padding: 12px 16px; font-weight: 600; cursor: pointer; }
.choice input { flex: none; width: 22px; height: 22px; margin: 0; accent-color: var(--accent-text); }
.choice-detail { padding: 0 16px 16px; }
.form:has([value="master"]:checked) .named-booklet-fields { display: none; }
.choice-group:not(:has(> .choice :checked)) > .choice-detail { display: none; }

@media (max-width: 40rem) {
  .search, .form-buttons .button { flex-grow: 1; }
}
`;
