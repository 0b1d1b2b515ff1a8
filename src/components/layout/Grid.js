import { Children } from "react";
import { View } from "react-native";
import { themedStyles } from "../../theme.js";

/** Lays a few children out in equal columns. A long list belongs in `List`. */
export default function Grid({ columns, fills, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.grid, fills && styles.fills]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { width: `${99.99 / columns}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ sizes }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -sizes.gutter / 3 },
  fills: { flexGrow: 1, alignContent: "stretch" },
  cell: { padding: sizes.gutter / 3 },
}));
