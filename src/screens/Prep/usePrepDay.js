import { useMemo } from "react";
import { useKitchen } from "../../context/ServicesContext.js";
import { addDays } from "../../domain/dates.js";
import { PREP_HISTORY_DAYS } from "../../domain/retention.js";
import { useHasArrived, useList } from "../../hooks/useCopy.js";
import { useLocation } from "../../hooks/useCrew.js";
import { useIsOffline } from "../../hooks/useIsOffline.js";
import { useLoaded } from "../../hooks/useLoaded.js";
import { orderByText } from "../../utils/text.js";

/** A day's items, which keep their order when ticked. Days older than the copy come from the server. */
export function usePrepDay(date, today) {
  const { api, sync } = useKitchen();
  const locationId = useLocation()?.id;
  const [local, hasArrived, isOffline] = [useList("prep"), useHasArrived("prep"), useIsOffline()];
  const isArchived = date < addDays(today, -PREP_HISTORY_DAYS);
  const archive = useLoaded(
    useMemo(
      () => (isArchived ? () => api.prepDay({ locationId, date }) : null),
      [api, isArchived, locationId, date],
    ),
  );

  const source = isArchived ? archive.value?.items : hasArrived && local;
  const items = useMemo(() => {
    if (!source) return undefined;
    return orderByText(
      source.filter((item) => item.date === date),
      (item) => `${item.recipeName} ${item.id}`,
    );
  }, [source, date]);

  return isArchived
    ? { items, isArchived, error: archive.error, reload: archive.retry }
    : { items, isArchived, error: isOffline && { code: "never_synced" }, reload: sync.run };
}
