import { useTheme } from "react-native-paper";
import Button from "../../components/controls/Button.js";
import Footer from "../../components/layout/Footer.js";
import { useAsk } from "../../components/overlays/QuestionDialog.js";
import { useStaffName } from "../../hooks/useStaffName.js";
import { useWords } from "../../hooks/useWords.js";
import { groupBy } from "../../utils/collections.js";
import { useManageDialog } from "../Manage/deferredParts.js";
import CompletionBar from "./CompletionBar.js";

/** A manager's tools under the prep list. */
export default function PrepActions({ date, items, isArchived }) {
  const { t } = useWords();
  const { isTablet } = useTheme();
  const ask = useAsk();
  const nameOf = useStaffName();
  const addItem = useManageDialog("PrepItemDialog");
  const fillDay = useManageDialog("FillDayDialog");

  function showSummary() {
    const content = [...groupBy(items, (item) => item.assigneeId)].map(([id, theirs]) => (
      <CompletionBar key={id} name={nameOf(id)} items={theirs} />
    ));
    ask({ title: t("prep.summary"), content });
  }

  const button = (kind, icon, title, onPress) => (
    <Button grow={!isTablet} icon={isTablet ? icon : null} {...{ kind, title, onPress }} />
  );
  return (
    <Footer>
      {items.length > 0 && button("outlined", "groups", t("prep.summary"), showSummary)}
      {!isArchived && button("outlined", "playlist-add", t("prep.fill"), () => fillDay({ date }))}
      {!isArchived && button("filled", "add", t("prep.add"), () => addItem({ item: { date } }))}
    </Footer>
  );
}
