import { useEffect, useState } from "react";

const SETTLING_MS = 350;

/**
 * What appears under a finger rests for a moment, or a double tap would act on something unread.
 * Gives `[isSettling, act]`. The rest begins after each `act`, and with `atFirst` on appearing.
 */
export function useSettling(action, { atFirst = false } = {}) {
  const [isSettling, setIsSettling] = useState(atFirst);
  useEffect(() => {
    if (!isSettling) return undefined;
    const timeout = setTimeout(() => setIsSettling(false), SETTLING_MS);
    return () => clearTimeout(timeout);
  }, [isSettling]);

  function act(...args) {
    setIsSettling(true);
    return action(...args);
  }
  return [isSettling, act];
}

export const useJustAppeared = () => useSettling(null, { atFirst: true })[0];
