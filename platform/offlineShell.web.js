import { reportFailure } from "../src/utils/reportFailure.js";

/** Lets the web app start without the server. Browsers allow this on https and localhost only. */
export function keepAppForOffline() {
  navigator.serviceWorker
    ?.register("/app/sw.js", { scope: "/" })
    .catch(reportFailure("keep the app for offline use"));
}
