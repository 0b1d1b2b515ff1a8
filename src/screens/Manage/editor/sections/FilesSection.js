import Button from "../../../../components/controls/Button.js";
import Section from "../../../../components/layout/Section.js";
import Stack from "../../../../components/layout/Stack.js";
import MediaGrid from "../../../../components/recipes/MediaGrid.js";
import MediaViewer from "../../../../components/recipes/MediaViewer.js";
import Note from "../../../../components/status/Note.js";
import { useOverlays, useServices } from "../../../../context/ServicesContext.js";
import { useWords } from "../../../../hooks/useWords.js";
import UploadStatus from "../../forms/UploadStatus.js";

export default function FilesSection({ files }) {
  const { t } = useWords();
  const overlays = useOverlays();
  const { canUseCamera } = useServices().pickers;
  const { media, pdfFileId, mediaUpload, pdfUpload } = files;

  async function view(startAt) {
    const unwanted = await overlays.open(MediaViewer, { media, startAt, canDelete: true });
    if (unwanted) files.removeMedia(unwanted);
  }

  const addButton = (icon, title, source, kinds) => (
    <Button
      grow
      kind="tonal"
      icon={icon}
      title={title}
      onPress={() => mediaUpload.run({ source, kinds })}
    />
  );
  return (
    <>
      <Section title={t("fields.media")}>
        {media.length > 0 && <MediaGrid media={media} onOpen={view} />}
        <UploadStatus upload={mediaUpload} />
        <Stack wrap>
          {canUseCamera && addButton("photo-camera", t("editor.takePhoto"), "camera", ["photo"])}
          {canUseCamera && addButton("videocam", t("editor.takeVideo"), "camera", ["video"])}
          {addButton("add-photo-alternate", t("editor.chooseMedia"), "library", ["photo", "video"])}
        </Stack>
      </Section>
      <Section title={t("fields.pdfFileId")}>
        {pdfFileId && (
          <Note
            kind="good"
            icon="picture-as-pdf"
            text={t(files.isPdfNew ? "editor.pdfNew" : "editor.pdfAttached")}
          />
        )}
        <UploadStatus upload={pdfUpload} />
        <Stack wrap>
          <Button
            grow
            kind="tonal"
            icon="attach-file"
            title={t(pdfFileId ? "editor.replacePdf" : "editor.attachPdf")}
            onPress={pdfUpload.run}
          />
          {pdfFileId && (
            <Button grow kind="outlined" title={t("editor.removePdf")} onPress={files.removePdf} />
          )}
        </Stack>
      </Section>
    </>
  );
}
