import { memo, useMemo } from "react";
import Pill from "../../../components/controls/Pill.js";
import PillStrip from "../../../components/controls/PillStrip.js";
import UnderlineTabs from "../../../components/controls/UnderlineTabs.js";
import { useWords } from "../../../hooks/useWords.js";
import { hueOf } from "../../../utils/hues.js";

/** Narrows the book to one category or station. */
function ShelfFilter({ book, shelf: { field, value }, onChange }) {
  const { t } = useWords();
  const values = useMemo(() => book.valuesOf(field), [book, field]);
  const options = ["category", "station"].map((name) => ({
    value: name,
    title: t(`fields.${name}`),
  }));
  return (
    <>
      <UnderlineTabs
        options={options}
        value={field}
        onChange={(name) => onChange({ field: name, value: null })}
      />
      <PillStrip padded key={field}>
        <Pill
          title={t("common.all")}
          selected={value === null}
          onPress={() => onChange({ field, value: null })}
        />
        {values.map((name) => (
          <Pill
            key={name}
            title={name}
            hue={hueOf(name)}
            selected={value === name}
            onPress={() => onChange({ field, value: name })}
          />
        ))}
      </PillStrip>
    </>
  );
}

export default memo(ShelfFilter);
