import Grid from "../../components/layout/Grid.js";
import HeaderButton from "../../components/layout/HeaderButton.js";
import Page from "../../components/layout/Page.js";
import Screen from "../../components/layout/Screen.js";
import { useOverlays } from "../../context/ServicesContext.js";
import { useToday } from "../../hooks/useClock.js";
import { useColumns } from "../../hooks/useColumns.js";
import { useLocation } from "../../hooks/useCrew.js";
import { useWords } from "../../hooks/useWords.js";
import SettingsPanel from "../Settings/SettingsPanel.js";
import UpdatesPrompt from "../Updates/UpdatesPrompt.js";
import HomeTile from "./HomeTile.js";
import PinOffer from "./PinOffer.js";
import { useHomeTiles } from "./useHomeTiles.js";

export default function HomeScreen() {
  const { t, longDate } = useWords();
  const overlays = useOverlays();
  const tiles = useHomeTiles();
  const isWide = useColumns(245) >= 4;
  const settings = (
    <HeaderButton
      icon="settings"
      label={t("settings.title")}
      onPress={() => overlays.open(SettingsPanel)}
    />
  );

  return (
    <Screen title={useLocation()?.name} subtitle={longDate(useToday())} actions={settings}>
      <Page>
        <UpdatesPrompt />
        <Grid fills columns={isWide ? tiles.length / 2 : 2}>
          {tiles.map((tile) => (
            <HomeTile key={tile.icon} {...tile} />
          ))}
        </Grid>
        <PinOffer />
      </Page>
    </Screen>
  );
}
