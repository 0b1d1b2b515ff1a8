import { mimeTypeOf } from "../../../constants/fileTypes.js";
import { useKitchen, useServices } from "../../../context/ServicesContext.js";
import { useTask } from "../../../hooks/useTask.js";

/** A task that saves or shares one of the server's exports. */
export function useDownload(path, params) {
  const { api } = useKitchen();
  const { sharing } = useServices();
  const name = `ninthpan-${path.split("/").at(-1)}`;
  return useTask(() =>
    sharing.saveDownload({ ...api.downloadSource(path, params), name, mimeType: mimeTypeOf(name) }),
  );
}
