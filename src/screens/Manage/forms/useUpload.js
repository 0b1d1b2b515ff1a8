import { useEffect, useRef, useState } from "react";
import { LIMITS } from "../../../constants/limits.js";
import { ApiError } from "../../../data/services.js";
import { useTask } from "../../../hooks/useTask.js";

export const MAX_BYTES = {
  photo: LIMITS.photoBytes,
  video: LIMITS.videoBytes,
  pdf: LIMITS.pdfBytes,
};

/** Refuses at once what the server would refuse after a long upload. */
export function assertFits(file, maxBytes) {
  if (file.size > maxBytes)
    throw new ApiError({ code: "too_large", limitMb: maxBytes / 2 ** 20 }, 413);
}

/** A `useTask` whose action gets `{signal, onProgress}` for the API. Leaving the screen cancels it. */
export function useUpload(action) {
  const [progress, setProgress] = useState(null);
  const controller = useRef(null);
  useEffect(() => () => controller.current?.abort(), []);

  const task = useTask((...args) => {
    controller.current = new AbortController();
    const options = { signal: controller.current.signal, onProgress: setProgress };
    return action(options, ...args).finally(() => setProgress(null));
  });
  return { ...task, progress, cancel: () => controller.current.abort() };
}
