import { reportFailure } from "../src/utils/reportFailure.js";

/** A wall tablet's tab is never closed, so a version fetched earlier takes over at the next load. */
function adoptNewVersion({ waiting }) {
  if (!waiting) return;
  navigator.serviceWorker.addEventListener("controllerchange", () => location.reload());
  waiting.postMessage({ type: "SKIP_WAITING" });
}

/** Lets the web app start without the server. Browsers allow this on https and localhost only. */
export function keepAppForOffline() {
  navigator.serviceWorker
    ?.register("/app/sw.js", { scope: "/" })
    .then(adoptNewVersion, reportFailure("keep the app for offline use"));
}
