import { useEffect, useEffectEvent, useState } from "react";

// A WebView receives each message as a script to evaluate, so a PDF goes over in pieces. A multiple
// of four, so that each piece is valid base64 by itself.
const CHUNK_LENGTH = 512 * 1024;
const START_TIMEOUT_MS = 15_000;

/** The app's side of the talk with page/viewer.js. Returns the receiver of that page's messages. */
export function useViewerPage({ base64, zoom = 1, onLoad, onError }, postToPage) {
  // A page that was reloaded says that it is ready again, and is sent everything again.
  const [starts, setStarts] = useState(0);
  const send = useEffectEvent((message) => postToPage(JSON.stringify(message)));
  const giveUp = useEffectEvent(() => onError?.());

  useEffect(() => {
    if (starts > 0) return undefined;
    const timer = setTimeout(() => giveUp(), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [starts]);

  useEffect(() => {
    if (starts > 0) send({ type: "zoom", zoom });
  }, [starts, zoom]);

  useEffect(() => {
    if (starts === 0) return;
    for (let offset = 0; offset < base64.length; offset += CHUNK_LENGTH) {
      send({ type: "chunk", data: base64.slice(offset, offset + CHUNK_LENGTH) });
    }
    send({ type: "open" });
  }, [starts, base64]);

  return function receive(text) {
    const { type, pages } = JSON.parse(text);
    if (type === "ready") setStarts((count) => count + 1);
    if (type === "loaded") onLoad?.({ pages });
    if (type === "error") onError?.();
  };
}
