import { useRef, useState } from "react";
import { ApiError } from "../data/services.js";
import { reportFailure } from "../utils/reportFailure.js";

/** Runs an async action one at a time, so that a double tap acts once, and keeps its error. */
export function useTask(action) {
  const [state, setState] = useState({ isBusy: false, error: null });
  const isRunning = useRef(false);

  async function run(...args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true, error: null });
    let error = null;
    try {
      await action(...args);
    } catch (caught) {
      if (!(caught instanceof ApiError)) reportFailure("finish an action")(caught);
      if (caught.code !== "cancelled") error = caught;
    }
    isRunning.current = false;
    setState({ isBusy: false, error });
  }

  return { ...state, run };
}
