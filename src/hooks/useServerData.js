import useSWR, { useSWRConfig } from "swr";
import useSWRInfinite from "swr/infinite";
import { useKitchen } from "../context/ServicesContext.js";
import { useCrew } from "./useCrew.js";

// Managers' screens and reports read the server directly, by the name of an API call.
// The reader is part of each key, so nobody is shown what was fetched for somebody else.

const ALWAYS_FRESH = { dedupingInterval: 0, revalidateOnMount: true };

const useReaderId = () => useCrew((crew) => crew.currentId);

export function useServerData(call, argument) {
  const { api } = useKitchen();
  const key = [call, argument, useReaderId()];
  const { data, error, mutate } = useSWR(key, () => api[call](argument), ALWAYS_FRESH);
  return { data, error, reload: () => mutate() };
}

/** For a call that answers `{items, more, cursor}` and takes the cursor back as `before`. */
export function useServerPages(call, filter) {
  const { api } = useKitchen();
  const readerId = useReaderId();
  const keyOf = (index, last) =>
    last && !last.more ? null : [call, { ...filter, before: last?.cursor }, readerId];
  const { data, error, mutate, setSize } = useSWRInfinite(keyOf, ([, page]) => api[call](page), {
    ...ALWAYS_FRESH,
    keepPreviousData: true,
  });
  return {
    data: error ? undefined : data?.flatMap((page) => page.items),
    error,
    reload: () => mutate(),
    loadMore: () => data?.at(-1).more && setSize(data.length + 1),
  };
}

/** Gives a function to call after a save: it refreshes the local copy and the named calls. */
export function useRefresh() {
  const { sync } = useKitchen();
  const { mutate } = useSWRConfig();
  return (...calls) => Promise.all([sync.run(), mutate((key) => calls.includes(key?.[0]))]);
}
