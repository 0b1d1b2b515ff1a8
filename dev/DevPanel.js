import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import ChoiceField from "../src/components/controls/ChoiceField.js";
import Touchable from "../src/components/controls/Touchable.js";
import LabelDots from "../src/components/drawings/LabelDots.js";
import Row from "../src/components/layout/Row.js";
import Section from "../src/components/layout/Section.js";
import Sheet from "../src/components/overlays/Sheet.js";
import ErrorNote from "../src/components/status/ErrorNote.js";
import Text from "../src/components/Text.js";
import { useKitchen, useOverlays, useServices } from "../src/context/ServicesContext.js";
import { useTask } from "../src/hooks/useTask.js";
import { LOGINS, PASSWORD } from "./logins.js";

const MODES = {
  accept: "Accept",
  refuse: "Refuse",
  paperOut: "Out of labels",
  timeout: "Time out",
};

function Panel({ onClose }) {
  const { crew } = useKitchen();
  const { labelPrinter, noticeChannel } = useServices();
  const { mode, jobs } = useStore(labelPrinter.store);
  const { names, inUse } = useStore(noticeChannel.store);
  const signIn = useTask((email) => crew.signIn({ email, password: PASSWORD }).then(onClose));

  return (
    <Sheet kind="panel" title="Dev panel" onClose={onClose}>
      <ChoiceField
        label="Stand-in printer"
        options={Object.entries(MODES).map(([value, title]) => ({ value, title }))}
        value={mode}
        onChange={(chosen) => labelPrinter.store.setState({ mode: chosen })}
      />
      <ChoiceField
        label="Notice channel"
        options={names.map((value) => ({ value, title: value }))}
        value={inUse}
        onChange={(chosen) => noticeChannel.store.setState({ inUse: chosen })}
      />
      <Section title="Test logins" gap="none">
        <ErrorNote error={signIn.error} />
        {Object.values(LOGINS).map(({ email, displayName, role }) => (
          <Row
            flush
            key={email}
            title={displayName}
            detail={`${role} · ${email}`}
            onPress={() => signIn.run(email)}
          />
        ))}
      </Section>
      <Section title={`Printed jobs: ${jobs.length}`}>
        {jobs.map(({ bitmap, copies }, index) => (
          <View key={index} testID="printed-job">
            <View style={[styles.label, { aspectRatio: bitmap.width / bitmap.height }]}>
              <LabelDots bitmap={bitmap} />
            </View>
            <Text>{`Copies: ${copies}`}</Text>
          </View>
        ))}
      </Section>
    </Sheet>
  );
}

/** A small handle on the left edge, which opens the test logins and the stand-ins' controls. */
export default function DevPanel() {
  const overlays = useOverlays();
  const { settings } = useKitchen();

  useEffect(() => {
    const { printer } = settings.get();
    if (!printer.host) settings.set({ printer: { ...printer, host: "stand-in" } });
  }, [settings]);

  return (
    <Touchable
      testID="dev-handle"
      aria-label="Dev panel"
      onPress={() => overlays.open(Panel)}
      style={styles.handle}
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    left: 0,
    top: "45%",
    width: 11,
    height: 64,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: "#F76707",
  },
  label: { borderWidth: 1 },
});
