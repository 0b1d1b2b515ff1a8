import { useTheme } from "react-native-paper";
import IconButton from "../../../components/controls/IconButton.js";
import List from "../../../components/layout/List.js";
import EmptyState from "../../../components/status/EmptyState.js";
import { useWords } from "../../../hooks/useWords.js";
import { themedStyles } from "../../../theme.js";

/** A list under the pale add button, with room to scroll its last row clear. */
export default function AddableList({ addLabel, onAdd, empty, ...list }) {
  const { t } = useWords();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <>
      <List
        contentContainerStyle={styles.content}
        ListEmptyComponent={empty || <EmptyState icon="search-off" title={t("common.noMatches")} />}
        {...list}
      />
      <IconButton
        icon="add"
        label={addLabel}
        color={colors.primary}
        onPress={onAdd}
        style={styles.add}
      />
    </>
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  content: { paddingBottom: sizes.target * 2 },
  add: {
    position: "absolute",
    right: sizes.gutter,
    bottom: sizes.gutter,
    width: sizes.target + 16,
    height: sizes.target + 16,
    borderRadius: sizes.radius + 6,
    backgroundColor: colors.primaryContainer,
    boxShadow: "0 3px 10px rgba(0, 0, 0, 0.28)",
  },
}));
