import { Asset } from "expo-asset";
import { useEffect, useEffectEvent, useRef } from "react";
import viewerPage from "../../../assets/generated/pdf_viewer.html";
import { useViewerPage } from "./useViewerPage.js";

const FRAME_STYLE = { flex: 1, width: "100%", height: "100%", minHeight: 0, border: 0 };

/**
 * Loaded by URL, because a srcdoc frame would inherit the app's ban on inline scripts. The server
 * sandboxes the page with a header: the attribute would make it bypass the offline cache.
 */
export default function PdfPages({ label, ...pdf }) {
  const frameRef = useRef(null);
  // A sandboxed page has no origin to address.
  const receive = useViewerPage(pdf, (text) =>
    frameRef.current.contentWindow.postMessage(text, "*"),
  );
  const onMessage = useEffectEvent(({ source, data }) => {
    if (source === frameRef.current?.contentWindow && typeof data === "string") receive(data);
  });

  useEffect(() => {
    const listener = (event) => onMessage(event);
    window.addEventListener("message", listener);
    return () => window.removeEventListener("message", listener);
  }, []);

  return (
    <iframe
      ref={frameRef}
      title={label}
      src={Asset.fromModule(viewerPage).uri}
      data-testid="pdf-pages"
      style={FRAME_STYLE}
    />
  );
}
