import { useMemo, useState } from "react";
import { View } from "react-native";
import { useTheme } from "react-native-paper";
import { matcherFor } from "../../domain/book.js";
import { useWords } from "../../hooks/useWords.js";
import { themedStyles } from "../../theme.js";
import { toggled } from "../../utils/collections.js";
import Button from "../controls/Button.js";
import RoundCheck from "../controls/RoundCheck.js";
import SearchBox from "../controls/SearchBox.js";
import List from "../layout/List.js";
import Row from "../layout/Row.js";
import EmptyState from "../status/EmptyState.js";
import Sheet from "./Sheet.js";

/** A searchable list of `{id, title, detail?, alias?}`. It closes with the list of chosen ids. */
export default function OptionPicker({ title, options, selectedIds = [], multiple, onClose }) {
  const { t } = useWords();
  const styles = useStyles();
  const { sizes } = useTheme();
  const [query, setQuery] = useState("");
  const [chosen, setChosen] = useState(selectedIds);
  const shown = useMemo(() => {
    const matches = matcherFor(query);
    return options.filter((option) => matches(option.title, option.alias));
  }, [options, query]);

  const renderItem = ({ item }) => (
    <Row
      role={multiple ? "checkbox" : "radio"}
      aria-checked={chosen.includes(item.id)}
      title={item.title}
      detail={item.detail}
      end={<RoundCheck checked={chosen.includes(item.id)} />}
      onPress={() => (multiple ? setChosen(toggled(chosen, item.id)) : onClose([item.id]))}
    />
  );
  const footer = multiple && (
    <Button grow title={t("common.done")} onPress={() => onClose(chosen)} />
  );

  return (
    <Sheet title={title} body="fixed" footer={footer} onClose={onClose}>
      <View style={styles.search}>
        <SearchBox label={t("common.search")} value={query} onChange={setQuery} />
      </View>
      <View style={[styles.list, { height: Math.min(options.length + 2, 9) * (sizes.target + 8) }]}>
        {shown.length === 0 ? (
          <EmptyState title={t("common.noMatches")} />
        ) : (
          <List
            data={shown}
            filter={query}
            extraData={chosen}
            keyExtractor={keyOf}
            renderItem={renderItem}
          />
        )}
      </View>
    </Sheet>
  );
}

const keyOf = ({ id }) => String(id);

const useStyles = themedStyles(({ sizes }) => ({
  search: { paddingHorizontal: sizes.gutter, paddingBottom: sizes.gap },
  list: { flexShrink: 1 },
}));
