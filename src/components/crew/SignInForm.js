import { useRef, useState } from "react";
import { useKitchen, useOverlays } from "../../context/ServicesContext.js";
import { useTask } from "../../hooks/useTask.js";
import { useWords } from "../../hooks/useWords.js";
import Button from "../controls/Button.js";
import PasswordField from "../controls/PasswordField.js";
import TextField from "../controls/TextField.js";
import Stack from "../layout/Stack.js";
import ErrorNote from "../status/ErrorNote.js";
import SetPinDialog from "./SetPinDialog.js";

/** Email and password, or a one-time code and a new password. */
export default function SignInForm({ knownEmail, language, onDone }) {
  const { t } = useWords();
  const { crew } = useKitchen();
  const overlays = useOverlays();
  const passwordInput = useRef(null);
  const [hasCode, setHasCode] = useState(false);
  const [values, setValues] = useState({ email: knownEmail ?? "", code: "", password: "" });
  const [wasTried, setWasTried] = useState(false);

  const signIn = useTask(async () => {
    const { email, code, password } = values;
    const credentials = { email: email.trim(), password, ...(hasCode && { code: code.trim() }) };
    setWasTried(true);
    if (!Object.values(credentials).every(Boolean)) return;
    const { isNew } = await crew.signIn(credentials, language);
    onDone?.();
    // The first person is offered a PIN on Home, so that nothing stands between them and it.
    if (isNew && crew.store.getState().people.length > 1) overlays.open(SetPinDialog);
  });

  const field = (name) => ({
    value: values[name],
    error: wasTried && !values[name].trim() && t("form.required"),
    onChangeText: (text) => setValues((old) => ({ ...old, [name]: text })),
    autoCorrect: false,
  });

  return (
    <Stack>
      {!knownEmail && (
        <TextField
          {...field("email")}
          onSubmitEditing={() => passwordInput.current.focus()}
          label={t("signIn.email")}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
        />
      )}
      {hasCode && (
        <TextField
          {...field("code")}
          label={t("signIn.code")}
          hint={t("signIn.codeHint")}
          autoComplete="off"
          autoCapitalize="characters"
        />
      )}
      <PasswordField
        {...field("password")}
        ref={passwordInput}
        autoFocus={Boolean(knownEmail)}
        isNew={hasCode}
        label={t(hasCode ? "signIn.newPassword" : "signIn.password")}
        onSubmitEditing={() => signIn.run()}
      />
      <ErrorNote error={signIn.error} />
      <Button
        title={t(hasCode ? "signIn.setPassword" : "signIn.title")}
        busy={signIn.isBusy}
        onPress={signIn.run}
      />
      {!knownEmail && (
        <Button
          kind="text"
          title={t(hasCode ? "signIn.havePassword" : "signIn.haveCode")}
          onPress={() => setHasCode(!hasCode)}
        />
      )}
    </Stack>
  );
}
