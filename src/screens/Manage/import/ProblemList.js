import { useTheme } from "react-native-paper";
import ChoiceField from "../../../components/controls/ChoiceField.js";
import Icon from "../../../components/Icon.js";
import List from "../../../components/layout/List.js";
import Row from "../../../components/layout/Row.js";
import Stack from "../../../components/layout/Stack.js";
import EmptyState from "../../../components/status/EmptyState.js";
import { useWords } from "../../../hooks/useWords.js";
import { indexById } from "../../../utils/collections.js";
import { dotted } from "../../../utils/text.js";

const isError = ({ severity }) => severity === "error";

/** Questions about ambiguous columns, then every problem, those that left something out first. */
export default function ProblemList({ problems, questions, answers, onAnswer }) {
  const { t } = useWords();
  const { colors } = useTheme();

  const asking = questions.length > 0 && (
    <Stack padded gap="wide">
      {[...indexById(questions).values()].map(({ id, file, column, samples, options }) => (
        <ChoiceField
          key={id}
          label={t("import.question", { column, file })}
          hint={samples.join(" · ")}
          options={[
            ...options.map((value) => ({ value, title: t(`fields.${value}`) })),
            { value: "ignore", title: t("import.ignore") },
          ]}
          value={answers[id]}
          onChange={(answer) => onAnswer({ ...answers, [id]: answer })}
        />
      ))}
    </Stack>
  );

  const renderItem = ({ item: problem }) => (
    <Row
      start={
        isError(problem) ? <Icon name="error" color={colors.error} /> : <Icon name="info-outline" />
      }
      title={t(`importProblems.${problem.code}`, { replace: problem.params })}
      detail={dotted(problem.file, problem.row && t("import.row", { row: problem.row }))}
    />
  );

  return (
    <List
      data={[...problems].sort((a, b) => isError(b) - isError(a))}
      keyExtractor={(problem, index) => String(index)}
      renderItem={renderItem}
      ListHeaderComponent={asking || null}
      ListEmptyComponent={<EmptyState icon="check-circle" title={t("import.noProblems")} />}
    />
  );
}
