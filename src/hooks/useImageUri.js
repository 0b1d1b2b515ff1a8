import { useMemo } from "react";
import { useKitchen } from "../context/ServicesContext.js";
import { useIsOffline } from "./useIsOffline.js";
import { useLoaded } from "./useLoaded.js";

/** Where one of our images lies on the device. Undefined until it is there, or if it cannot be. */
export function useImageUri(fileId, size = "thumb") {
  const { files } = useKitchen();
  const mayFetch = !useIsOffline();
  const known = fileId ? files.knownImageUri(fileId, size) : undefined;
  const load = useMemo(
    () => (fileId && !known ? () => files.imageUri(fileId, size, { mayFetch }) : null),
    [files, fileId, size, known, mayFetch],
  );
  const { value } = useLoaded(load);
  return known ?? value;
}
