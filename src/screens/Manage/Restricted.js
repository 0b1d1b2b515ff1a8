import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import ProveDialog from "../../components/crew/ProveDialog.js";
import Screen from "../../components/layout/Screen.js";
import Sheet from "../../components/overlays/Sheet.js";
import EmptyState from "../../components/status/EmptyState.js";
import { useKitchen, useOverlays } from "../../context/ServicesContext.js";
import { useIsLocked } from "../../hooks/useClock.js";
import { useCrew, useHasRole } from "../../hooks/useCrew.js";
import { useWords } from "../../hooks/useWords.js";

function Barrier({ onClose, ...message }) {
  const { t } = useWords();
  const Frame = onClose ? Sheet : Screen;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Frame title={t("tabs.Manage")} onClose={onClose}>
        <EmptyState icon="lock" {...message} />
      </Frame>
    </View>
  );
}

/**
 * Shows a screen, or with `onClose` a dialog, only to a role. On a shared device it hides when left
 * idle, keeping its work. Only use of these parts counts as activity, and not a cook's on recipes.
 */
export default function Restricted({ role, onClose, children }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { crew } = useKitchen();
  const overlays = useOverlays();
  const personId = useCrew((state) => state.currentId);
  const [isAllowed, isLocked] = [useHasRole(role), useIsLocked()];
  const isDialog = Boolean(onClose);

  useEffect(() => {
    const isInFront = () => isDialog || navigation.isFocused();
    if (isLocked && isInFront()) {
      Keyboard.dismiss();
      overlays.closeAll({ above: onClose });
    }
    return overlays.onInput(() => isInFront() && crew.noteActivity());
  }, [isLocked, isDialog, onClose, navigation, overlays, crew]);

  if (!isAllowed) {
    const goHome = () => navigation.reset({ routes: [{ name: "Tabs" }] });
    return (
      <Barrier
        title={t(`restricted.${role}`)}
        action={t("tabs.Home")}
        onAction={goHome}
        onClose={onClose}
      />
    );
  }
  return (
    <>
      <View key={personId} aria-hidden={isLocked} style={[styles.part, isLocked && styles.hidden]}>
        {children}
      </View>
      {isLocked && (
        <Barrier
          title={t("crew.locked")}
          text={t("crew.lockedText")}
          action={t("crew.unlock")}
          onAction={() => overlays.open(ProveDialog, { personId })}
          onClose={onClose}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  part: { flex: 1 },
  hidden: Platform.select({ web: { visibility: "hidden" }, default: { opacity: 0 } }),
});
