import Button from "../../components/controls/Button.js";
import Card from "../../components/layout/Card.js";
import Stack from "../../components/layout/Stack.js";
import Text from "../../components/Text.js";
import { useKitchen, useOverlays } from "../../context/ServicesContext.js";
import { useWords } from "../../hooks/useWords.js";
import { themedStyles } from "../../theme.js";
import DurationDialog from "./DurationDialog.js";
import TimerRing from "./TimerRing.js";

export default function TimerCard({ timer, resting, onAct }) {
  const { t } = useWords();
  const styles = useStyles();
  const { timers } = useKitchen();
  const overlays = useOverlays();
  const { id, name, state } = timer;
  const isRinging = state === "ringing";

  async function addCustom() {
    const chosen = await overlays.open(DurationDialog, {
      title: name,
      action: t("timers.addTime"),
    });
    if (chosen) timers.extend(id, chosen.seconds);
  }

  // A stray elbow must not cost a braise its time.
  const withUndo = (change, message) => () => {
    change(id);
    if (!isRinging)
      overlays.toast(message, { label: t("common.undo"), onPress: () => timers.putBack(timer) });
  };

  const button = (title, onPress) => (
    <Button
      grow
      kind={isRinging ? "onAlarm" : "tonal"}
      title={title}
      resting={resting}
      onPress={() => onAct(onPress)}
      style={styles.button}
    />
  );
  return (
    <Card role="group" aria-label={name} style={[styles.card, isRinging && styles.ringing]}>
      <Stack style={styles.face}>
        <Text
          size="heading"
          tone={isRinging ? "inverse" : "plain"}
          numberOfLines={3}
          style={styles.name}
        >
          {name}
        </Text>
        <TimerRing timer={timer} />
      </Stack>
      <Stack row gap="tight">
        {button("+1", () => timers.extend(id, 60))}
        {button("+5", () => timers.extend(id, 300))}
        {button(t("timers.plusCustom"), addCustom)}
      </Stack>
      <Stack row gap="tight">
        {state === "running" && button(t("timers.pause"), () => timers.pause(id))}
        {state === "paused" && button(t("timers.resume"), () => timers.resume(id))}
        {button(t("timers.restart"), withUndo(timers.restart, t("timers.restarted", { name })))}
        {button(t("timers.clear"), withUndo(timers.clear, t("timers.cleared", { name })))}
      </Stack>
    </Card>
  );
}

const useStyles = themedStyles(({ colors, isTablet }) => ({
  card: { flexGrow: 1, gap: 8 },
  ringing: { backgroundColor: colors.error, borderColor: colors.error },
  face: {
    flexGrow: 1,
    paddingBottom: 6,
    ...(!isTablet && { flexDirection: "row", alignItems: "center" }),
  },
  name: isTablet ? { flexGrow: 1 } : { flex: 1, minWidth: 0 },
  button: { paddingHorizontal: 4 },
}));
