import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/controls/Button.js";
import Card from "../../../components/layout/Card.js";
import Page from "../../../components/layout/Page.js";
import Stack from "../../../components/layout/Stack.js";
import ErrorNote from "../../../components/status/ErrorNote.js";
import Note from "../../../components/status/Note.js";
import Text from "../../../components/Text.js";
import { LIMITS } from "../../../constants/limits.js";
import { useKitchen, useOverlays, useServices } from "../../../context/ServicesContext.js";
import { ApiError } from "../../../data/services.js";
import { useWords } from "../../../hooks/useWords.js";
import PasteDialog from "../forms/PasteDialog.js";
import UploadStatus from "../forms/UploadStatus.js";
import { useDownload } from "../forms/useDownload.js";
import { assertFits, useUpload } from "../forms/useUpload.js";
import { needsReview, useCatalog } from "../useCatalog.js";
import PastImports from "./PastImports.js";

export default function ImportStart({ finished, onRead }) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { api } = useKitchen();
  const { pickers } = useServices();
  const overlays = useOverlays();
  const template = useDownload("/export/template.xlsx");
  const toReview = useCatalog().book?.search({ where: needsReview }).found.length;

  const chooseFiles = () => pickers.pickDocuments({ types: ["*/*"], multiple: true });

  async function pasteText() {
    const text = await overlays.open(PasteDialog, {
      title: t("import.paste"),
      hint: t("import.pasteHint"),
    });
    // The byte order mark tells the reader that this is UTF-8.
    return text ? [{ name: "pasted.txt", text: `\ufeff${text}` }] : [];
  }

  const upload = useUpload(async (options, gather) => {
    const files = await gather();
    if (files.length > LIMITS.importFiles)
      throw new ApiError({ code: "too_many_files", limit: LIMITS.importFiles }, 413);
    files.forEach((file) =>
      assertFits(
        file,
        /\.zip$/i.test(file.name) ? LIMITS.importArchiveBytes : LIMITS.importFileBytes,
      ),
    );
    if (files.length > 0) onRead(await api.startImport(files, options));
  });

  return (
    <Page narrow>
      {finished && (
        <Note
          kind="good"
          title={t("import.finished")}
          text={t("import.outcome", { replace: finished })}
        />
      )}
      {toReview > 0 && (
        <Note
          title={t("review.waiting", { count: toReview })}
          action={t("common.review")}
          onAction={() => navigate("Review")}
        />
      )}
      <Card>
        <Text size="heading">{t("import.purpose")}</Text>
        <Text tone="muted">{t("import.intro")}</Text>
        <UploadStatus upload={upload} working={t("import.reading")} />
        <Stack wrap>
          <Button
            grow
            icon="upload-file"
            title={t("import.choose")}
            onPress={() => upload.run(chooseFiles)}
          />
          <Button
            grow
            kind="outlined"
            title={t("import.paste")}
            onPress={() => upload.run(pasteText)}
          />
        </Stack>
        <Button
          kind="text"
          icon="download"
          title={t("import.template")}
          busy={template.isBusy}
          onPress={template.run}
        />
        <ErrorNote error={template.error} />
      </Card>
      <PastImports />
    </Page>
  );
}
