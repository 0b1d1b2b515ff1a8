import { Suspense, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useKitchen, useServices } from "../../context/ServicesContext.js";
import { useImageUri } from "../../hooks/useImageUri.js";
import { useIsOffline } from "../../hooks/useIsOffline.js";
import { useLoaded } from "../../hooks/useLoaded.js";
import { useIsRinging } from "../../hooks/useTimers.js";
import { useWords } from "../../hooks/useWords.js";
import Button from "../controls/Button.js";
import IconButton from "../controls/IconButton.js";
import Sheet from "../overlays/Sheet.js";
import Waiting from "../status/Waiting.js";

function FullPhoto({ fileId, label }) {
  const { sync } = useKitchen();
  const { Photo } = useServices().views;
  const isOffline = useIsOffline();
  const [full, thumbnail] = [useImageUri(fileId, "full"), useImageUri(fileId)];
  if (!full && !thumbnail)
    return <Waiting error={isOffline && { code: "offline" }} onRetry={sync.run} />;
  return <Photo uri={full ?? thumbnail} label={label} fit="contain" />;
}

function Video({ fileId }) {
  const { api } = useKitchen();
  const { VideoPlayer } = useServices().views;
  // A ringing timer must be heard.
  const paused = useIsRinging();
  const {
    value: uri,
    error,
    retry,
  } = useLoaded(useCallback(() => api.videoUrl(fileId), [api, fileId]));
  if (!uri) return <Waiting error={error} onRetry={retry} />;
  return (
    <Suspense fallback={<Waiting />}>
      <VideoPlayer uri={uri} paused={paused} style={styles.video} />
    </Suspense>
  );
}

/** Photos and videos at full size. With `canDelete`, it closes with the entry to delete. */
export default function MediaViewer({ media, startAt, canDelete, onClose }) {
  const { t } = useWords();
  const [index, setIndex] = useState(startAt);
  const entry = media[index];
  const title = t(`mediaKinds.${entry.kind}`, { number: index + 1 });
  const step = (by) => setIndex((index + by + media.length) % media.length);
  const Content = entry.kind === "video" ? Video : FullPhoto;

  const actions = media.length > 1 && (
    <>
      <IconButton icon="chevron-left" label={t("common.previous")} onPress={() => step(-1)} />
      <IconButton icon="chevron-right" label={t("common.next")} onPress={() => step(1)} />
    </>
  );
  const footer = canDelete && (
    <Button
      grow
      kind="danger"
      icon="delete"
      title={t("common.delete")}
      onPress={() => onClose(entry)}
    />
  );
  return (
    <Sheet kind="full" body="fixed" {...{ title, actions, footer, onClose }}>
      <View style={styles.stage}>
        <Content key={entry.fileId} fileId={entry.fileId} label={title} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  video: { position: "absolute", width: "100%", height: "100%" },
});
