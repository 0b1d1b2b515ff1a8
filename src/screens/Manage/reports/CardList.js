import { View } from "react-native";
import List from "../../../components/layout/List.js";
import Waiting from "../../../components/status/Waiting.js";
import { themedStyles } from "../../../theme.js";

/** The cards of a `useServerPages`, which fetches more as they scroll by. */
export default function CardList({ pages: { data, error, reload, loadMore }, renderCard, empty }) {
  const styles = useStyles();
  if (!data) return <Waiting error={error} onRetry={reload} />;
  return (
    <List
      data={data}
      keyExtractor={(item) => String(item.id ?? item.version)}
      renderItem={({ item, index }) => <View style={styles.cell}>{renderCard(item, index)}</View>}
      onEndReached={loadMore}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = themedStyles(({ sizes }) => ({
  content: { paddingVertical: sizes.gap },
  cell: {
    width: "100%",
    maxWidth: 940,
    alignSelf: "center",
    paddingHorizontal: sizes.gutter,
    paddingVertical: sizes.gap / 2,
  },
}));
