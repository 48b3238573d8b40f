export const SUBMIT_ONCE_SCRIPT_PATH = "/assets/submit-once.js";

/** A second tap on a slow link would cancel the response that used up the one-use code. */
export const SUBMIT_ONCE_SCRIPT = `document.addEventListener("submit", (event) => {
  const form = event.target;
  if (form.hasAttribute("aria-busy")) {
    event.preventDefault();
    return;
  }
  form.setAttribute("aria-busy", "true");
  setTimeout(() => form.removeAttribute("aria-busy"), 10000);
});
`;
