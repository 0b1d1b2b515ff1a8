import { useEffect, useState } from "react";

/** The outcome of a memoised async `load`, as `{value, error, retry}`. Null loads nothing. */
export function useLoaded(load) {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    let isWanted = true;
    const settle = (result) => isWanted && setOutcome({ load, attempt, ...result });
    load?.().then(
      (value) => settle({ value }),
      (error) => settle({ error }),
    );
    return () => {
      isWanted = false;
    };
  }, [load, attempt]);

  const isCurrent = outcome?.load === load && outcome.attempt === attempt;
  return { ...(isCurrent && outcome), retry: () => setAttempt(attempt + 1) };
}

/** The same for a `lazyModule`. */
export function useModule(module) {
  const loaded = useLoaded(module.current ? null : module.load);
  return { ...loaded, value: module.current };
}
