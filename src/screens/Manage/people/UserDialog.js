import { useWatch } from "react-hook-form";
import Button from "../../../components/controls/Button.js";
import ChoiceField from "../../../components/controls/ChoiceField.js";
import SwitchRow from "../../../components/controls/SwitchRow.js";
import FormDialog from "../../../components/overlays/FormDialog.js";
import { useAsk } from "../../../components/overlays/QuestionDialog.js";
import ErrorNote from "../../../components/status/ErrorNote.js";
import Text from "../../../components/Text.js";
import { useKitchen } from "../../../context/ServicesContext.js";
import { ROLES } from "../../../domain/access.js";
import { dateAndTime } from "../../../domain/dates.js";
import { userSchema } from "../../../domain/schemas/people.js";
import { useCrew, useLocation } from "../../../hooks/useCrew.js";
import { useRefresh } from "../../../hooks/useServerData.js";
import { useTask } from "../../../hooks/useTask.js";
import { useWords } from "../../../hooks/useWords.js";
import FormControl from "../forms/FormControl.js";
import FormText from "../forms/FormText.js";
import { useLocationOptions } from "../forms/useOptions.js";
import { useSchemaForm } from "../forms/useSchemaForm.js";
import { useStableId } from "../forms/useStableId.js";

export default function UserDialog({ user, onClose }) {
  const { t } = useWords();
  const { api } = useKitchen();
  const ask = useAsk();
  const refresh = useRefresh();
  const id = useStableId(user?.id);
  const isOther = useCrew((crew) => crew.currentId !== id);
  const locations = useLocationOptions();
  const newcomer = {
    displayName: "",
    email: "",
    role: "cook",
    locationIds: [useLocation()?.id],
    active: true,
  };

  function finish({ code, codeExpiresAt, displayName, email }) {
    refresh("users");
    onClose();
    if (!code) return;
    ask({
      title: t("users.codeTitle", { name: displayName }),
      message: t("users.codeText", { email, time: dateAndTime(codeExpiresAt) }),
      content: (
        <Text testID="one-time-code" selectable center size="display" tone="accent">
          {code}
        </Text>
      ),
    });
  }

  const { form, control, task } = useSchemaForm({
    defaultValues: user ?? newcomer,
    check: (values) => userSchema.safeParse(values),
    save: async (data) => finish(await api.saveUser(id, data)),
  });
  const role = useWatch({ control, name: "role" });

  const reset = useTask(async () => {
    const question = {
      title: t("users.reset"),
      message: t("users.resetText", { name: user.displayName }),
      confirm: t("users.newCode"),
    };
    if (!user.hasPassword || (await ask(question)))
      finish({ ...user, ...(await api.resetPassword(id)) });
  });
  const extra = user && isOther && (
    <>
      <ErrorNote error={reset.error} />
      <Button
        grow
        kind="outlined"
        title={t(user.hasPassword ? "users.reset" : "users.newCode")}
        busy={reset.isBusy}
        onPress={reset.run}
      />
    </>
  );

  return (
    <FormDialog
      title={user?.displayName ?? t("users.invite")}
      submit={user ? undefined : t("users.createCode")}
      isDirty={form.formState.isDirty}
      {...{ task, extra, onClose }}
    >
      <FormText
        control={control}
        name="displayName"
        label={t("fields.name")}
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="email"
        label={t("signIn.email")}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormControl
        as={ChoiceField}
        control={control}
        name="role"
        label={t("users.role")}
        hint={t(`roleHints.${role}`)}
        options={ROLES.map((value) => ({ value, title: t(`roles.${value}`) }))}
      />
      {role !== "admin" && (
        <FormControl
          as={ChoiceField}
          multiple
          control={control}
          name="locationIds"
          label={t("manageTabs.locations")}
          options={locations}
        />
      )}
      {user && (
        <FormControl
          as={SwitchRow}
          flush
          control={control}
          name="active"
          title={t("fields.active")}
          detail={t("users.activeHint")}
        />
      )}
    </FormDialog>
  );
}
