import Button from "../../components/controls/Button.js";
import { useUnlocked } from "../../components/crew/useUnlocked.js";
import { useCardStyles } from "../../components/layout/Card.js";
import Page from "../../components/layout/Page.js";
import Screen from "../../components/layout/Screen.js";
import LocationRow from "../../components/LocationRow.js";
import { useKitchen } from "../../context/ServicesContext.js";
import { useLocation, usePerson } from "../../hooks/useCrew.js";
import { useWords } from "../../hooks/useWords.js";
import RunningTimerNote from "./RunningTimerNote.js";

export default function LocationPickerScreen({ navigation }) {
  const { t } = useWords();
  const { settings, crew } = useKitchen();
  const { card } = useCardStyles();
  const locations = usePerson()?.locations ?? [];
  const activeId = useLocation()?.id;
  const moveTo = useUnlocked()((locationId) => settings.set({ locationId }));
  const choose = (id) => (id === activeId ? navigation.goBack() : moveTo(id));

  return (
    <Screen title={t("locations.choose")}>
      <Page narrow>
        <RunningTimerNote />
        {locations.map((location) => (
          <LocationRow
            key={location.id}
            location={location}
            detail={location.id === activeId && t("locations.current")}
            size="title"
            style={card}
            onPress={() => choose(location.id)}
          />
        ))}
        {!activeId && <Button kind="text" title={t("settings.signOut")} onPress={crew.signOut} />}
      </Page>
    </Screen>
  );
}
