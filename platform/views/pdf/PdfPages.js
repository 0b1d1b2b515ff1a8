import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { WebView } from "react-native-webview";
import viewerPage from "../../../assets/generated/pdf_viewer.html";
import { useViewerPage } from "./useViewerPage.js";

// A URL outside this list is handed to the system's browser, so all are let in and then refused.
const EVERY_ORIGIN = ["*"];
const MOST_RESTARTS = 3;

const isViewerItself = ({ url }) => url === "about:blank";

async function readViewerPage() {
  const { localUri } = await Asset.fromModule(viewerPage).downloadAsync();
  return new File(localUri).text();
}

export default function PdfPages({ label, ...pdf }) {
  const webViewRef = useRef(null);
  const [source, setSource] = useState(null);
  const [crashes, setCrashes] = useState(0);
  const receive = useViewerPage(pdf, (text) => webViewRef.current?.postMessage(text));
  const fail = useEffectEvent(() => pdf.onError?.());

  useEffect(() => {
    readViewerPage().then(
      (html) => setSource({ html }),
      () => fail(),
    );
  }, []);

  // The system kills a WebView under memory pressure, and a dead one cannot be reused.
  function restart() {
    if (crashes < MOST_RESTARTS) setCrashes(crashes + 1);
    else pdf.onError?.();
  }

  if (!source) return null;
  return (
    <WebView
      key={crashes}
      ref={webViewRef}
      source={source}
      accessibilityLabel={label}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isViewerItself}
      onMessage={({ nativeEvent }) => receive(nativeEvent.data)}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
    />
  );
}
