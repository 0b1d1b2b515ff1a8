import { useState } from "react";
import Screen from "../../../components/layout/Screen.js";
import { useWords } from "../../../hooks/useWords.js";
import ImportPreview from "./ImportPreview.js";
import ImportStart from "./ImportStart.js";

export default function ImportScreen() {
  const { t } = useWords();
  const [{ preview, finished }, setStage] = useState({});
  return (
    <Screen title={t("import.title")}>
      {preview ? (
        <ImportPreview first={preview} onEnd={(summary) => setStage({ finished: summary })} />
      ) : (
        <ImportStart finished={finished} onRead={(read) => setStage({ preview: read })} />
      )}
    </Screen>
  );
}
