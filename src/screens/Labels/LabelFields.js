import { StyleSheet } from "react-native";
import DateField from "../../components/controls/DateField.js";
import PickerField from "../../components/controls/PickerField.js";
import Pill from "../../components/controls/Pill.js";
import PillStrip from "../../components/controls/PillStrip.js";
import StepperField from "../../components/controls/StepperField.js";
import TextField from "../../components/controls/TextField.js";
import Stack from "../../components/layout/Stack.js";
import Note from "../../components/status/Note.js";
import { LIMITS } from "../../constants/limits.js";
import { useSetting } from "../../hooks/useSetting.js";
import { useWords } from "../../hooks/useWords.js";

export default function LabelFields({ draft, today, isCustom, isReprint, wasTried }) {
  const { t } = useWords();
  const recentLabels = useSetting("recentLabels");
  const { fields, set } = draft;
  const requiredIf = (isMissing) => wasTried && isMissing && t("form.required");

  const copies = (
    <StepperField
      ink
      label={t("labels.quantity")}
      min={1}
      max={LIMITS.labelCopies}
      value={fields.copies}
      onChange={(text) => set({ copies: text })}
      style={styles.half}
    />
  );
  if (isReprint) {
    return (
      <>
        <Note kind="info" text={t("labels.reprintKeepsDates")} />
        <Stack wrap>{copies}</Stack>
      </>
    );
  }

  return (
    <>
      <TextField
        ink
        label={t("labels.item")}
        aside={isCustom && `${fields.item.length}/${LIMITS.labelItem}`}
        error={requiredIf(fields.item.trim() === "")}
        maxLength={LIMITS.labelItem}
        value={fields.item}
        onChangeText={(item) => set({ item })}
      />
      {isCustom && recentLabels.length > 0 && (
        <PillStrip>
          {recentLabels.map((recent) => (
            <Pill key={recent.item} title={recent.item} onPress={() => set(recent)} />
          ))}
        </PillStrip>
      )}
      <PickerField
        ink
        label={t("labels.chef")}
        placeholder={t("common.choose")}
        error={requiredIf(!draft.chefs.some(({ id }) => id === fields.chefId))}
        options={draft.chefs}
        value={fields.chefId}
        onChange={(chefId) => set({ chefId })}
      />
      <DateField
        ink
        label={t("labels.prepDate")}
        max={today}
        value={fields.prepDate ?? today}
        onChange={(date) => set({ prepDate: date < today ? date : null })}
      />
      <Stack wrap style={styles.pair}>
        {draft.asksForDays && (
          <StepperField
            ink
            label={t("labels.days")}
            error={requiredIf(fields.days === "")}
            min={0}
            max={LIMITS.shelfLifeDays}
            value={fields.days}
            onChange={(days) => set({ days })}
            style={styles.half}
          />
        )}
        {copies}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: "flex-start" },
  half: { flexGrow: 1, flexBasis: 174 },
});
