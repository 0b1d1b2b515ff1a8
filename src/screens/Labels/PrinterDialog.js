import isEqual from "fast-deep-equal";
import { useState } from "react";
import { StyleSheet } from "react-native";
import Button from "../../components/controls/Button.js";
import ChoiceField from "../../components/controls/ChoiceField.js";
import TextField from "../../components/controls/TextField.js";
import Stack from "../../components/layout/Stack.js";
import FormDialog from "../../components/overlays/FormDialog.js";
import Note from "../../components/status/Note.js";
import { useKitchen, useServices } from "../../context/ServicesContext.js";
import { LABEL_SIZES, PRINTER_DPIS, PRINTER_LANGUAGES } from "../../domain/labels/stock.js";
import { useToday } from "../../hooks/useClock.js";
import { useLocation, usePerson } from "../../hooks/useCrew.js";
import { useSetting } from "../../hooks/useSetting.js";
import { useTask } from "../../hooks/useTask.js";
import { useWords } from "../../hooks/useWords.js";
import { wholeNumberIn } from "../../utils/numbers.js";
import { dotted } from "../../utils/text.js";
import PrinterFailure from "./PrinterFailure.js";
import { labelOf } from "./useLabelDraft.js";
import { usePrinter } from "./usePrinter.js";

const HOST = /^[\da-z]([\da-z.-]{0,251}[\da-z])?$/i;
// Labels are in English whatever the app's language.
const TEST_ITEM = "Test label";

export default function PrinterDialog({ onClose }) {
  const { t } = useWords();
  const { settings } = useKitchen();
  const { labelPrinter } = useServices();
  const [person, location, today, print] = [usePerson(), useLocation(), useToday(), usePrinter()];
  const saved = useSetting("printer");
  const [fields, setFields] = useState({ ...saved, port: String(saved.port) });
  const [wasTried, setWasTried] = useState(false);
  const [status, setStatus] = useState(null);

  const printer = {
    ...fields,
    host: fields.host.trim(),
    port: wholeNumberIn(fields.port, 1, 65535),
  };
  const set = (name) => (value) => setFields((old) => ({ ...old, [name]: value }));
  const onceValid = (action) => () => {
    setWasTried(true);
    setStatus(null);
    return (!labelPrinter.needsAddress || (HOST.test(printer.host) && printer.port)) && action();
  };

  const save = useTask(onceValid(() => settings.set({ printer }).then(onClose)));
  const check = useTask(
    onceValid(async () => {
      const result = await labelPrinter.check(printer);
      if (PRINTER_DPIS.includes(result.dpi)) set("dpi")(result.dpi);
      setStatus(result);
    }),
  );
  const test = useTask(
    onceValid(async () => {
      const sample = {
        itemText: TEST_ITEM,
        chefName: person.displayName,
        prepDate: today,
        expiresOn: today,
      };
      setStatus(await print(labelOf(sample, location), 1, printer));
    }),
  );

  const choice = (name, options) => (
    <ChoiceField
      label={t(`printerFields.${name}`)}
      options={options}
      value={fields[name]}
      onChange={set(name)}
    />
  );
  const extra = (
    <>
      {status?.outcome === "failed" && <PrinterFailure failure={status} />}
      {(status?.outcome === "ready" || status?.confirmedBy) && (
        <Note kind="good" title={dotted(t("printer.ready"), status.model)} />
      )}
      {labelPrinter.needsAddress && (
        <Button
          grow
          kind="outlined"
          title={t("printer.check")}
          busy={check.isBusy}
          onPress={check.run}
        />
      )}
      <Button
        grow
        kind="outlined"
        title={t("printer.test")}
        busy={test.isBusy}
        onPress={test.run}
      />
    </>
  );

  return (
    <FormDialog
      worksOffline
      title={t("printer.title")}
      task={save}
      isDirty={!isEqual(printer, saved)}
      extra={extra}
      onClose={onClose}
    >
      {labelPrinter.needsAddress ? (
        <>
          <Stack style={styles.address}>
            <TextField
              label={t("printer.host")}
              placeholder="192.168.1.50"
              error={wasTried && !HOST.test(printer.host) && t("printer.badHost")}
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
              value={fields.host}
              onChangeText={set("host")}
              style={styles.host}
            />
            <TextField
              label={t("printer.port")}
              error={!printer.port && "1–65535"}
              inputMode="numeric"
              value={fields.port}
              onChangeText={set("port")}
              style={styles.port}
            />
          </Stack>
          {choice(
            "language",
            PRINTER_LANGUAGES.map((value) => ({ value, title: t(`printerLanguages.${value}`) })),
          )}
        </>
      ) : (
        <Note kind="info" text={t("printer.browser")} />
      )}
      {choice(
        "dpi",
        PRINTER_DPIS.map((value) => ({ value, title: `${value} dpi` })),
      )}
      {choice(
        "size",
        LABEL_SIZES.map(({ id, title }) => ({ value: id, title })),
      )}
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  address: { flexDirection: "row" },
  host: { flex: 5 },
  port: { flex: 2 },
});
