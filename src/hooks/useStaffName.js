import { useStaff } from "./useCopy.js";
import { useWords } from "./useWords.js";

/** Gives a function that names a person, nobody, or somebody who has left. */
export function useStaffName() {
  const { t } = useWords();
  const staff = useStaff();
  return (id) => staff.get(id)?.displayName ?? t(id ? "prep.formerStaff" : "prep.unassigned");
}
