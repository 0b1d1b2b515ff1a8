import { useState } from "react";
import Button from "../../../components/controls/Button.js";
import UnderlineTabs from "../../../components/controls/UnderlineTabs.js";
import Footer from "../../../components/layout/Footer.js";
import Stack from "../../../components/layout/Stack.js";
import ErrorNote from "../../../components/status/ErrorNote.js";
import Progress from "../../../components/status/Progress.js";
import { useKitchen } from "../../../context/ServicesContext.js";
import { useRefresh } from "../../../hooks/useServerData.js";
import { useTask } from "../../../hooks/useTask.js";
import { useWords } from "../../../hooks/useWords.js";
import IncomingList from "./IncomingList.js";
import ProblemList from "./ProblemList.js";
import { useImportPlan } from "./useImportPlan.js";

function firstTabOf({ recipes, problems, questions }) {
  if (questions.length > 0 || problems.some(({ severity }) => severity === "error"))
    return "problems";
  return recipes.some(({ match }) => !match) ? "fresh" : "matching";
}

/** What an import would do. Nothing is saved until the button at its foot. */
export default function ImportPreview({ first, onEnd }) {
  const { t } = useWords();
  const { api } = useKitchen();
  const refresh = useRefresh();
  const plan = useImportPlan(first);
  const [tab, setTab] = useState(firstTabOf(first));
  const [answers, setAnswers] = useState({});
  const { id, recipes, problems } = plan.preview;
  const groups = {
    fresh: recipes.filter(({ match }) => !match),
    matching: recipes.filter(({ match }) => match),
    problems,
  };
  const count = plan.choices.length;

  const reread = useTask(async (next) => {
    plan.replace(await api.answerImport(id, next));
    setAnswers(next);
  });
  const commit = useTask(async () => {
    const summary = await api.commitImport(id, {
      choices: plan.choices,
      changeNote: t("import.note"),
    });
    refresh("catalog", "imports");
    onEnd(summary);
  });

  if (commit.isBusy || reread.isBusy) {
    const label = commit.isBusy ? t("import.saving", { count }) : t("import.reading");
    return (
      <Stack padded>
        <Progress label={label} />
      </Stack>
    );
  }

  const tabs = Object.entries(groups).map(([value, { length }]) => ({
    value,
    title: `${t(`importTabs.${value}`)} (${length})`,
  }));
  return (
    <>
      <UnderlineTabs options={tabs} value={tab} onChange={setTab} />
      {tab === "problems" ? (
        <ProblemList
          problems={problems}
          questions={[...first.questions, ...plan.preview.questions]}
          answers={answers}
          onAnswer={reread.run}
        />
      ) : (
        <IncomingList
          key={tab}
          recipes={groups[tab]}
          plan={plan}
          hint={tab === "matching" && t("import.matchingHint")}
        />
      )}
      <Footer>
        <ErrorNote error={reread.error ?? commit.error} />
        <Button kind="outlined" title={t("common.cancel")} onPress={onEnd} />
        <Button
          grow
          title={t("import.commit", { count })}
          disabled={count === 0}
          onPress={commit.run}
        />
      </Footer>
    </>
  );
}
