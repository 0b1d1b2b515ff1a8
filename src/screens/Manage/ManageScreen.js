import { useState } from "react";
import UnderlineTabs from "../../components/controls/UnderlineTabs.js";
import Screen from "../../components/layout/Screen.js";
import { useHasRole } from "../../hooks/useCrew.js";
import { useWords } from "../../hooks/useWords.js";
import CatalogList from "./lists/CatalogList.js";
import LocationList from "./lists/LocationList.js";
import ToolList from "./lists/ToolList.js";
import UserList from "./lists/UserList.js";

const LISTS = { recipes: CatalogList, users: UserList, locations: LocationList, tools: ToolList };

/** A manager has the tools. An admin also keeps the recipes, people and locations. */
export default function ManageScreen() {
  const { t } = useWords();
  const isAdmin = useHasRole("admin");
  const [chosen, setChosen] = useState("recipes");
  const [query, setQuery] = useState("");
  const tab = isAdmin ? chosen : "tools";
  const Shown = LISTS[tab];
  const label = t(tab === "recipes" ? "browser.search" : "common.search");

  function choose(name) {
    setChosen(name);
    setQuery("");
  }

  return (
    <Screen
      title={t("tabs.Manage")}
      search={tab !== "tools" && { label, value: query, onChange: setQuery }}
    >
      {isAdmin && (
        <UnderlineTabs
          options={Object.keys(LISTS).map((value) => ({ value, title: t(`manageTabs.${value}`) }))}
          value={tab}
          onChange={choose}
        />
      )}
      <Shown query={query} />
    </Screen>
  );
}
