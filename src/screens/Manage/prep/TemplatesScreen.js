import Screen from "../../../components/layout/Screen.js";
import EmptyState from "../../../components/status/EmptyState.js";
import Waiting from "../../../components/status/Waiting.js";
import { useOverlays } from "../../../context/ServicesContext.js";
import { useLocation } from "../../../hooks/useCrew.js";
import { useServerData } from "../../../hooks/useServerData.js";
import { useWords } from "../../../hooks/useWords.js";
import AddableList from "../lists/AddableList.js";
import TemplateDialog from "./TemplateDialog.js";
import TemplateRow from "./TemplateRow.js";

export default function TemplatesScreen() {
  const { t } = useWords();
  const overlays = useOverlays();
  const { data, error, reload } = useServerData("prepTemplates", useLocation()?.id);
  const edit = (template) => overlays.open(TemplateDialog, { template });
  return (
    <Screen title={t("templates.title")}>
      {data ? (
        <AddableList
          data={data.items}
          renderItem={({ item }) => <TemplateRow template={item} onPress={() => edit(item)} />}
          empty={
            <EmptyState
              icon="playlist-add-check"
              title={t("templates.empty")}
              text={t("templates.purpose")}
            />
          }
          addLabel={t("templates.new")}
          onAdd={edit}
        />
      ) : (
        <Waiting error={error} onRetry={reload} />
      )}
    </Screen>
  );
}
