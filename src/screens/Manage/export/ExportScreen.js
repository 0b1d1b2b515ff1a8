import { ActivityIndicator, ScrollView } from "react-native";
import Row from "../../../components/layout/Row.js";
import Screen from "../../../components/layout/Screen.js";
import OptionPicker from "../../../components/overlays/OptionPicker.js";
import ErrorNote from "../../../components/status/ErrorNote.js";
import { useOverlays, useServices } from "../../../context/ServicesContext.js";
import { shortDate } from "../../../domain/dates.js";
import { useToday } from "../../../hooks/useClock.js";
import { useBook } from "../../../hooks/useCopy.js";
import { useHasRole, useLocation } from "../../../hooks/useCrew.js";
import { useTask } from "../../../hooks/useTask.js";
import { useWords } from "../../../hooks/useWords.js";
import { dotted } from "../../../utils/text.js";
import { useDownload } from "../forms/useDownload.js";
import { useRecipeOptions } from "../forms/useOptions.js";
import { printableHtml } from "./printableHtml.js";

export default function ExportScreen() {
  const words = useWords();
  const { t } = words;
  const { sharing } = useServices();
  const overlays = useOverlays();
  const [book, recipeOptions, isAdmin] = [useBook(), useRecipeOptions(), useHasRole("admin")];
  const byline = dotted(useLocation()?.name, shortDate(useToday()));
  const archive = useDownload("/export/book.zip");
  const workbook = useDownload("/export/book.xlsx");

  const print = (pages) => sharing.printHtml(printableHtml({ ...pages, byline }, book, words));
  const choose = async (title, options) =>
    (await overlays.open(OptionPicker, { title, options }))?.[0];
  const all = (where) => book.search({ where }).found;

  const printRecipe = useTask(async () => {
    const recipe = book.recipes.get(await choose(t("recipe.title"), recipeOptions));
    if (recipe) await print({ title: words.recipeName(recipe), sheets: [recipe] });
  });
  const printStation = useTask(async () => {
    const station = await choose(
      t("fields.station"),
      book.valuesOf("station").map((id) => ({ id, title: id })),
    );
    const recipes = all((recipe) => recipe.station === station);
    if (station) await print({ title: station, charted: recipes, sheets: recipes });
  });
  const printChart = useTask(() =>
    print({ title: t("export.menu"), charted: all(({ type }) => type !== "prep") }),
  );

  const row = (task, icon, title, detail) => (
    <>
      <Row
        {...{ icon, title, detail }}
        end={task.isBusy ? <ActivityIndicator aria-hidden /> : undefined}
        onPress={task.run}
      />
      <ErrorNote strip error={task.error} />
    </>
  );
  return (
    <Screen title={t("export.title")}>
      <ScrollView>
        {row(printRecipe, "description", t("export.recipe"), t("export.recipeText"))}
        {row(printStation, "menu-book", t("export.station"), t("export.stationText"))}
        {row(printChart, "grid-on", t("export.chart"), t("export.chartText"))}
        {isAdmin && row(workbook, "table-chart", t("export.workbook"), t("export.workbookText"))}
        {isAdmin && row(archive, "folder-zip", t("export.archive"), t("export.archiveText"))}
      </ScrollView>
    </Screen>
  );
}
