import { useTranslation } from "react-i18next";
import { useStaff } from "./useCopy.js";

/** Gives a function that names a person, nobody, or somebody who has left. */
export function useStaffName() {
  const { t } = useTranslation();
  const staff = useStaff();
  return (id) => staff.get(id)?.displayName ?? t(id ? "prep.formerStaff" : "prep.unassigned");
}
