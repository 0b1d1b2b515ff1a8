import { useOverlays } from "../../context/ServicesContext.js";
import { useWords } from "../../hooks/useWords.js";
import Row from "../layout/Row.js";
import Sheet from "../overlays/Sheet.js";
import CrewList from "./CrewList.js";
import ProveDialog from "./ProveDialog.js";

export default function CrewDialog({ onClose }) {
  const { t } = useWords();
  const overlays = useOverlays();

  function prove(personId) {
    onClose();
    overlays.open(ProveDialog, { personId });
  }

  return (
    <Sheet title={t("crew.title")} body="flush" onClose={onClose}>
      <CrewList onChoose={prove} />
      <Row icon="person-add" title={t("crew.someoneElse")} onPress={prove} />
    </Sheet>
  );
}
