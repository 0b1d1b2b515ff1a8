import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useDismissKeys } from "../../hooks/useDismissKeys.js";
import { useJustAppeared } from "../../hooks/useSettling.js";
import { useWords } from "../../hooks/useWords.js";
import { themedStyles } from "../../theme.js";
import IconButton from "../controls/IconButton.js";
import Stack from "../layout/Stack.js";
import Text from "../Text.js";
import SlideIn from "./SlideIn.js";

/**
 * The frame of everything that opens over a screen. `kind` is "dialog", "sheet" (wide, from the
 * bottom), "full" or "panel" (from the side). `body` is "padded", "flush" for rows, or "fixed" for
 * content that scrolls by itself.
 */
export default function Sheet({
  kind = "dialog",
  body = "padded",
  title,
  actions,
  footer,
  onClose,
  children,
}) {
  const { t } = useWords();
  const styles = useStyles();
  const dismiss = () => onClose();
  const focusProps = useDismissKeys(dismiss);
  const justAppeared = useJustAppeared();
  const Frame = kind === "panel" ? SlideIn : View;

  return (
    <View style={[StyleSheet.absoluteFill, styles[`${kind}Place`]]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={footer || justAppeared ? undefined : dismiss}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <Frame role="dialog" aria-label={title} style={[styles.frame, styles[kind]]} {...focusProps}>
        <Stack row gap="tight" style={styles.heading}>
          <Text role="heading" size="title" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {actions}
          <IconButton icon="close" label={t("common.close")} onPress={dismiss} />
        </Stack>
        {body === "fixed" ? (
          children
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={body === "padded" && styles.padded}
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <Stack wrap style={[styles.footer, justAppeared && styles.resting]}>
            {footer}
          </Stack>
        )}
      </Frame>
    </View>
  );
}

const useStyles = themedStyles(({ colors, sizes, isTablet }) => {
  const corner = sizes.radius + 8;
  const fromBottom = { borderTopLeftRadius: corner, borderTopRightRadius: corner };
  const atBottom = {
    alignItems: "center",
    justifyContent: "flex-end",
    paddingTop: sizes.gap,
    paddingHorizontal: isTablet ? sizes.gutter : 0,
  };
  return {
    backdrop: { backgroundColor: colors.backdrop, cursor: "auto" },
    dialogPlace: { alignItems: "center", justifyContent: "center", padding: sizes.gap + 4 },
    sheetPlace: atBottom,
    fullPlace: atBottom,
    panelPlace: { alignItems: "flex-end" },
    frame: {
      width: "100%",
      maxHeight: "100%",
      overflow: "hidden",
      outlineWidth: 0,
      outlineStyle: "solid",
      backgroundColor: colors.background,
    },
    dialog: { maxWidth: 640, borderRadius: corner },
    sheet: { ...fromBottom, maxWidth: 1140 },
    full: { ...fromBottom, height: "100%" },
    panel: { width: "88%", maxWidth: 520, height: "100%" },
    heading: { paddingLeft: sizes.gutter, paddingRight: sizes.gap, paddingVertical: sizes.gap },
    resting: { pointerEvents: "box-only" },
    title: { flex: 1 },
    scroller: { flexGrow: 0 },
    padded: { paddingHorizontal: sizes.gutter, paddingBottom: sizes.gap + 6, gap: sizes.gap + 4 },
    footer: {
      borderTopWidth: 1,
      borderTopColor: colors.outlineVariant,
      justifyContent: "flex-end",
      paddingHorizontal: sizes.gutter,
      paddingVertical: sizes.gap + 4,
    },
  };
});
