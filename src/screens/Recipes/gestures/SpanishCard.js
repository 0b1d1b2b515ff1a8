import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { useTheme } from "react-native-paper";
import IconButton from "../../../components/controls/IconButton.js";
import Icon from "../../../components/Icon.js";
import Text from "../../../components/Text.js";
import { useWords } from "../../../hooks/useWords.js";
import { themedStyles } from "../../../theme.js";
import { fitFrame, fontSizeAt, openingFrame } from "./cardFrame.js";
import SpanishText from "./SpanishText.js";

/** A drag that moves two of the frame's numbers. Past a limit it waits for the finger to return. */
function dragOf(across, down, room, setFrame) {
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => setFrame((frame) => fitFrame(frame ?? openingFrame(room), room)))
    .onChange(({ changeX, changeY }) =>
      setFrame((frame) => ({
        ...frame,
        [across]: frame[across] + changeX,
        [down]: frame[down] + changeY,
      })),
    );
}

function FloatingCard({ room, recipe, rollUp, scale, onClose }) {
  const { t, recipeName } = useWords("es");
  const { colors } = useTheme();
  const styles = useStyles();
  const [dragged, setDragged] = useState(null);
  const { x, y, width, height } = fitFrame(dragged ?? openingFrame(room), room);
  const move = useMemo(() => dragOf("x", "y", room, setDragged), [room]);
  const resize = useMemo(() => dragOf("width", "height", room, setDragged), [room]);

  return (
    <GestureHandlerRootView
      testID="spanish-card"
      role="region"
      lang="es"
      aria-label={t("recipe.spanish")}
      style={[styles.card, { left: x, top: y, width, height }]}
    >
      <View style={styles.bar}>
        <GestureDetector gesture={move}>
          <View collapsable={false} style={styles.grip}>
            <Icon name="drag-indicator" color={colors.primary} />
            <Text size="heading" numberOfLines={1} style={styles.title}>
              {recipeName(recipe)}
            </Text>
          </View>
        </GestureDetector>
        <IconButton icon="close" label={t("common.close")} onPress={onClose} />
      </View>
      <SpanishText {...{ recipe, rollUp, scale }} fontSize={fontSizeAt(width)} />
      <GestureDetector gesture={resize}>
        <View
          testID="spanish-card-corner"
          role="img"
          aria-label={t("spanish.resize")}
          collapsable={false}
          style={styles.corner}
        >
          <Icon name="south-east" color={colors.onPrimary} />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

/** Floats over the spec sheet, which stays usable around it. */
export default function SpanishCard(props) {
  const styles = useStyles();
  const [room, setRoom] = useState(null);
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.room]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {room && <FloatingCard room={room} {...props} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  room: { pointerEvents: "box-none" },
  card: {
    position: "absolute",
    overflow: "hidden",
    borderRadius: sizes.radius + 4,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.background,
    boxShadow: "0 10px 36px rgba(0, 0, 0, 0.35)",
  },
  bar: { flexDirection: "row", backgroundColor: colors.primaryContainer },
  grip: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: sizes.gap,
    paddingLeft: sizes.gap,
  },
  title: { flex: 1 },
  corner: {
    position: "absolute",
    right: 0,
    bottom: 0,
    width: sizes.target,
    height: sizes.target,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: sizes.radius + 4,
    backgroundColor: colors.primary,
  },
}));
