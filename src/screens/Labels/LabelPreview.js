import { memo } from "react";
import { View } from "react-native";
import Field from "../../components/controls/Field.js";
import { drawings } from "../../components/drawings/drawings.js";
import Stack from "../../components/layout/Stack.js";
import Text from "../../components/Text.js";
import { WEEKDAY_COLORS } from "../../constants/colors.js";
import { shortDate, weekdayName, weekdayOf } from "../../domain/dates.js";
import { labelSize } from "../../domain/labels/stock.js";
import { useModule } from "../../hooks/useLoaded.js";
import { useSetting } from "../../hooks/useSetting.js";
import { useWords } from "../../hooks/useWords.js";
import { themedStyles } from "../../theme.js";

/** The very dots that will print, and the two dates in words. */
function LabelPreview(label) {
  const { t, language, weekday } = useWords();
  const styles = useStyles();
  const printer = useSetting("printer");
  const { drawLabel, LabelDots } = useModule(drawings).value ?? {};
  const { widthMm, heightMm } = labelSize(printer.size);
  const { expiresOn } = label;
  const aspectRatio = widthMm / heightMm;

  return (
    <>
      <Field label={t("labels.preview")}>
        <View
          role="img"
          aria-label={t("labels.preview")}
          style={[styles.paper, { aspectRatio, width: `${Math.min(100, aspectRatio * 55)}%` }]}
        >
          {expiresOn && drawLabel && <LabelDots bitmap={drawLabel(label, printer)} />}
          {!expiresOn && (
            <Text center tone="muted" style={styles.hint}>
              {t("labels.needsDays")}
            </Text>
          )}
        </View>
      </Field>
      {expiresOn && (
        <Stack wrap gap="wide" style={styles.dates}>
          <Field label={t("labels.expiration")}>
            <Text size="heading" tone="ink">
              {shortDate(expiresOn)}
            </Text>
          </Field>
          <Field label={t("labels.killDay")} aside={language !== "en" && weekday(expiresOn)}>
            <Stack row gap="tight">
              <View
                style={[styles.dot, { backgroundColor: WEEKDAY_COLORS[weekdayOf(expiresOn)] }]}
              />
              <Text size="heading" tone="ink">
                {weekdayName(expiresOn)}
              </Text>
            </Stack>
          </Field>
        </Stack>
      )}
    </>
  );
}

export default memo(LabelPreview);

const useStyles = themedStyles(({ colors, sizes }) => ({
  paper: {
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: sizes.radius - 2,
    borderWidth: 2,
    borderColor: colors.ink,
  },
  hint: { padding: sizes.gutter },
  dates: { rowGap: sizes.gap },
  dot: { width: sizes.text.body, height: sizes.text.body, borderRadius: 99 },
}));
