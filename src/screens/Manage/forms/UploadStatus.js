import Button from "../../../components/controls/Button.js";
import Stack from "../../../components/layout/Stack.js";
import ErrorNote from "../../../components/status/ErrorNote.js";
import Progress from "../../../components/status/Progress.js";
import { useWords } from "../../../hooks/useWords.js";

export default function UploadStatus({ upload: { progress, error, cancel }, working }) {
  const { t } = useWords();
  if (progress === null) return <ErrorNote error={error} />;
  const isSent = progress >= 1;
  const label = isSent
    ? (working ?? t("upload.finishing"))
    : t("upload.sending", { percent: Math.round(progress * 100) });
  return (
    <Stack row gap="wide">
      <Stack grow>
        <Progress label={label} value={isSent ? undefined : progress} />
      </Stack>
      <Button kind="outlined" title={t("common.cancel")} onPress={cancel} />
    </Stack>
  );
}
