import { useOverlays } from "../../context/ServicesContext.js";
import { useWords } from "../../hooks/useWords.js";
import Row from "../layout/Row.js";
import Sheet from "../overlays/Sheet.js";
import CrewList from "./CrewList.js";
import JoinDialog from "./JoinDialog.js";
import ProveDialog from "./ProveDialog.js";

export default function CrewDialog({ onClose }) {
  const { t } = useWords();
  const overlays = useOverlays();

  function goOnTo(Dialog, props) {
    onClose();
    overlays.open(Dialog, props);
  }

  return (
    <Sheet title={t("crew.title")} body="flush" onClose={onClose}>
      <CrewList onChoose={(personId) => goOnTo(ProveDialog, { personId })} />
      <Row icon="person-add" title={t("crew.someoneElse")} onPress={() => goOnTo(JoinDialog)} />
    </Sheet>
  );
}
