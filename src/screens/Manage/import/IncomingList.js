import { useState } from "react";
import Button from "../../../components/controls/Button.js";
import SearchBox from "../../../components/controls/SearchBox.js";
import List from "../../../components/layout/List.js";
import Stack from "../../../components/layout/Stack.js";
import EmptyState from "../../../components/status/EmptyState.js";
import Note from "../../../components/status/Note.js";
import { useOverlays } from "../../../context/ServicesContext.js";
import { matcherFor } from "../../../domain/book.js";
import { useWords } from "../../../hooks/useWords.js";
import { themedStyles } from "../../../theme.js";
import BulkDialog from "./BulkDialog.js";
import IncomingRow from "./IncomingRow.js";

/** Recipes to tick. A search by name, category or file narrows what the two buttons act on. */
export default function IncomingList({ recipes, plan, hint }) {
  const { t } = useWords();
  const styles = useStyles();
  const overlays = useOverlays();
  const [query, setQuery] = useState("");
  if (recipes.length === 0) return <EmptyState title={t("import.noneHere")} />;

  const matches = matcherFor(query);
  const shown = recipes.filter(({ name, category, source }) =>
    matches(name, category, source.file),
  );
  const indexes = shown.map(({ index }) => index);
  const allTicked = indexes.every((index) => plan.ticked.has(index));

  async function setFields(targets, title) {
    const values = await overlays.open(BulkDialog, { title });
    if (values) plan.override(targets, values);
  }

  const renderItem = ({ item }) => (
    <IncomingRow
      recipe={{ ...item, ...plan.overrides[item.index] }}
      isTicked={plan.ticked.has(item.index)}
      onTick={(isOn) => plan.tick([item.index], isOn)}
      onEdit={() => setFields([item.index], item.name)}
    />
  );
  const setMany = t("import.setMany", { count: shown.length });

  return (
    <>
      {hint && <Note strip kind="info" text={hint} />}
      <Stack wrap style={styles.tools}>
        <Stack style={styles.search}>
          <SearchBox label={t("import.search")} value={query} onChange={setQuery} />
        </Stack>
        <Button
          grow
          kind="outlined"
          title={t(allTicked ? "import.untickAll" : "import.tickAll")}
          onPress={() => plan.tick(indexes, !allTicked)}
        />
        <Button
          grow
          kind="tonal"
          title={setMany}
          disabled={shown.length === 0}
          onPress={() => setFields(indexes, setMany)}
        />
      </Stack>
      <List
        data={shown}
        filter={query}
        keyExtractor={({ index }) => String(index)}
        renderItem={renderItem}
      />
    </>
  );
}

const useStyles = themedStyles(({ sizes }) => ({
  tools: { paddingHorizontal: sizes.gutter, paddingVertical: sizes.gap },
  search: { flexGrow: 20, flexBasis: 340 },
}));
