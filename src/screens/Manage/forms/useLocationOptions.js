import { usePerson } from "../../../hooks/useCrew.js";
import { useWords } from "../../../hooks/useWords.js";

export function useLocationOptions() {
  return (usePerson()?.locations ?? []).map(({ id, name }) => ({ value: id, title: name }));
}

/** Where a recipe is seen: by the whole group, or at one location. */
export function useScopeOptions() {
  const { t } = useWords();
  return [{ value: null, title: t("editor.wholeGroup") }, ...useLocationOptions()];
}

export function useLocationName() {
  const options = useLocationOptions();
  return (id) => options.find(({ value }) => value === id)?.title;
}
