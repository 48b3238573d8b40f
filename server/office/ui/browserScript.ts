/** Enhancements only: every page and form works without this script. */
export const BROWSER_SCRIPT = `const POLL_INTERVAL_MS = 2000;
const POLL_TIMEOUT_MS = 15000;
const RESUBMIT_DELAY_MS = 3000;

async function refreshLiveRegion(region) {
  const response = await fetch(region.dataset.liveUrl, {
    headers: { "if-none-match": region.dataset.etag },
    signal: AbortSignal.timeout(POLL_TIMEOUT_MS),
  });
  // A redirect means that the sign-in has ended.
  if (response.redirected) return location.reload();
  if (response.status === 304) return;
  if (!response.ok) throw new Error("Unexpected status " + response.status);

  const markup = await response.text();
  const focusedId = document.activeElement.id;
  const scrollLeft = region.querySelector(".table-scroll")?.scrollLeft;
  region.innerHTML = markup;
  region.dataset.etag = response.headers.get("etag");
  region.querySelector(".table-scroll")?.scrollTo({ left: scrollLeft });
  document.getElementById(focusedId)?.focus({ preventScroll: true });
}

async function pollLiveRegion(region, status) {
  if (!document.hidden) {
    const isLive = await refreshLiveRegion(region).then(() => true, () => false);
    const label = isLive ? "Live" : "Not updating: no connection";
    if (status.textContent !== label) status.textContent = label;
    status.className = isLive ? "chip tone-complete" : "chip tone-failed";
  }
  setTimeout(pollLiveRegion, POLL_INTERVAL_MS, region, status);
}

function preventDoubleSubmit(event) {
  const form = event.target;
  if (form.method !== "post") return;
  if (form.hasAttribute("aria-busy")) return event.preventDefault();
  form.setAttribute("aria-busy", "true");
  setTimeout(() => form.removeAttribute("aria-busy"), RESUBMIT_DELAY_MS);
}

function validateFileSize({ target: input }) {
  if (input.type !== "file") return;
  const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
  input.setCustomValidity(isTooLarge ? input.dataset.sizeMessage : "");
  input.reportValidity();
}

document.addEventListener("submit", preventDoubleSubmit);
document.addEventListener("change", validateFileSize);
document.querySelector("[aria-invalid=true]")?.focus();

const liveRegion = document.querySelector("[data-live-url]");
if (liveRegion) pollLiveRegion(liveRegion, document.getElementById("live-status"));
`;
