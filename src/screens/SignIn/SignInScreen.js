import { useState } from "react";
import { Image, ScrollView } from "react-native";
import mark from "../../../assets/icons/mark.png";
import CrewList from "../../components/crew/CrewList.js";
import LanguageField from "../../components/crew/LanguageField.js";
import ProveDialog from "../../components/crew/ProveDialog.js";
import SignInForm from "../../components/crew/SignInForm.js";
import Stack from "../../components/layout/Stack.js";
import Note from "../../components/status/Note.js";
import Text from "../../components/Text.js";
import { useKitchen, useOverlays } from "../../context/ServicesContext.js";
import { useCrew } from "../../hooks/useCrew.js";
import { useWords } from "../../hooks/useWords.js";
import { themedStyles } from "../../theme.js";
import RunningTimerNote from "./RunningTimerNote.js";

export default function SignInScreen() {
  const { t } = useWords();
  const styles = useStyles();
  const { settings } = useKitchen();
  const overlays = useOverlays();
  const { people, wasEjected } = useCrew((crew) => crew);
  const [chosenLanguage, setChosenLanguage] = useState();

  function chooseLanguage(language) {
    setChosenLanguage(language);
    settings.set({ language });
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <Stack row>
        <Image source={mark} aria-hidden style={styles.mark} />
        <Stack gap="none" style={styles.name}>
          <Text role="heading" size="display" tone="inverse">
            {t("app.name")}
          </Text>
          <Text tone="inverse">{t("app.tagline")}</Text>
        </Stack>
      </Stack>
      <Stack padded style={styles.card}>
        <RunningTimerNote />
        {wasEjected && <Note text={t("signIn.ejected")} />}
        {people.length > 0 && (
          <Stack gap="none" style={styles.crew}>
            <CrewList onChoose={(personId) => overlays.open(ProveDialog, { personId })} />
          </Stack>
        )}
        <SignInForm language={chosenLanguage} />
        <LanguageField onChange={chooseLanguage} style={styles.languages} />
      </Stack>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  screen: { backgroundColor: colors.primary },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: sizes.gutter,
    padding: sizes.gutter,
  },
  mark: { width: sizes.target * 1.7, height: sizes.target * 1.7 },
  name: { flexShrink: 1 },
  card: {
    width: "100%",
    maxWidth: 560,
    borderRadius: sizes.radius + 8,
    backgroundColor: colors.background,
  },
  crew: { marginHorizontal: -sizes.gutter },
  languages: { alignItems: "center" },
}));
