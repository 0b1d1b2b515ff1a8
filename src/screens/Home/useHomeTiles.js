import { useNavigation } from "@react-navigation/native";
import { ALLERGEN_HUE, HUES } from "../../constants/colors.js";
import { useOverlays } from "../../context/ServicesContext.js";
import { shelfOn } from "../../domain/batches.js";
import { completionOf } from "../../domain/prep.js";
import { useToday } from "../../hooks/useClock.js";
import { useCopy, useHasArrived, useList } from "../../hooks/useCopy.js";
import { useCrew, useHasRole } from "../../hooks/useCrew.js";
import { useTimers } from "../../hooks/useTimers.js";
import { useWords } from "../../hooks/useWords.js";
import LabelSheet from "../Labels/LabelSheet.js";
import { useManageDialog } from "../Manage/deferredParts.js";

function prepDetail(t, items, userId) {
  const mine = items.filter(({ assigneeId, status }) => assigneeId === userId && status === "open");
  if (mine.length > 0) return t("home.prepMine", { count: mine.length });
  return items.length > 0 ? t("prep.count", completionOf(items)) : t("home.prepNone");
}

function shelfDetail(t, { past, today }) {
  if (past.length > 0) return t("home.pastDate", { count: past.length });
  return today.length > 0 ? t("home.endToday", { count: today.length }) : t("home.nothingEnds");
}

export function useHomeTiles() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const overlays = useOverlays();
  const openNoticeForm = useManageDialog("NoticeDialog");
  const today = useToday();
  const userId = useCrew((crew) => crew.currentId);
  const recipeCount = useCopy((copy) => copy.lists.recipes.items.size);
  const noticeCount = useCopy((copy) => copy.lists.notices.items.size);
  const prep = useList("prep").filter(({ date }) => date === today);
  const shelf = shelfOn(today, useList("batches"));
  const running = useTimers().filter(({ state }) => state === "running").length;

  // Before the first sync, "nothing" would be a lie.
  const isKnown = useHasArrived("batches");
  const known = (detail) => (isKnown ? detail : t("sync.never"));
  const tile = (icon, hue, title, detail, onPress) => ({ icon, hue, title, detail, onPress });
  const go = (route) => () => navigate(route);
  const everyone = [
    tile(
      "menu-book",
      HUES.blue,
      t("tabs.Recipes"),
      known(t("home.recipes", { count: recipeCount })),
      go("Recipes"),
    ),
    tile("checklist", HUES.green, t("prep.title"), known(prepDetail(t, prep, userId)), go("Prep")),
    tile(
      "timer",
      HUES.orange,
      t("timers.title"),
      t("home.timers", { count: running }),
      go("Timers"),
    ),
    tile("label", HUES.violet, t("labels.custom"), t("home.customLabel"), () =>
      overlays.open(LabelSheet),
    ),
    {
      ...tile(
        "event-busy",
        ALLERGEN_HUE,
        t("useBy.title"),
        known(shelfDetail(t, shelf)),
        go("UseBy"),
      ),
      isUrgent: shelf.past.length > 0,
    },
    tile(
      "campaign",
      HUES.yellow,
      t("notices.title"),
      known(t("home.notices", { count: noticeCount })),
      go("Notices"),
    ),
  ];
  const managers = [
    tile("receipt-long", HUES.cyan, t("printLog.title"), t("printLog.purpose"), go("PrintLog")),
    tile("send", HUES.lime, t("notices.send"), t("notices.purpose"), openNoticeForm),
  ];
  return useHasRole("manager") ? [...everyone, ...managers] : everyone;
}
