import LocationRow from "../../../components/LocationRow.js";
import { useOverlays } from "../../../context/ServicesContext.js";
import { matcherFor } from "../../../domain/book.js";
import { usePerson } from "../../../hooks/useCrew.js";
import { useWords } from "../../../hooks/useWords.js";
import LocationDialog from "../people/LocationDialog.js";
import AddableList from "./AddableList.js";

export default function LocationList({ query }) {
  const { t } = useWords();
  const overlays = useOverlays();
  const matches = matcherFor(query);
  const edit = (location) => overlays.open(LocationDialog, { location });
  return (
    <AddableList
      data={usePerson().locations.filter(({ name }) => matches(name))}
      filter={query}
      renderItem={({ item }) => <LocationRow location={item} onPress={() => edit(item)} />}
      addLabel={t("locations.add")}
      onAdd={edit}
    />
  );
}
