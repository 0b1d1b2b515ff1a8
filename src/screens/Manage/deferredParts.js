import { useUnlocked } from "../../components/crew/useUnlocked.js";
import { deferred } from "../../components/deferred.js";
import WaitingSheet from "../../components/overlays/WaitingSheet.js";
import { useOverlays } from "../../context/ServicesContext.js";
import { lazyModule } from "../../utils/lazyModule.js";
import Restricted from "./Restricted.js";
import WaitingScreen from "./WaitingScreen.js";

// A cook's tablet starts without the forms, schemas and reports that only managers use.
const manageParts = lazyModule(() => import("./index.js"));
const dialogs = new Map();

function restricted(name, guard, Waiting) {
  const Part = deferred(manageParts, name, Waiting);
  return function RestrictedPart(props) {
    return (
      <Restricted {...guard} onClose={props.onClose}>
        <Part {...props} />
      </Restricted>
    );
  };
}

export const manageScreen = (name, role) => restricted(name, { role }, WaitingScreen);

/** Gives a function that opens one of the managers' dialogs, unlocking first if need be. */
export function useManageDialog(name) {
  const overlays = useOverlays();
  return useUnlocked()((props) => {
    if (!dialogs.has(name)) dialogs.set(name, restricted(name, { role: "manager" }, WaitingSheet));
    return overlays.open(dialogs.get(name), props);
  });
}
