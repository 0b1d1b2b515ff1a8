import { FlashList } from "@shopify/flash-list";
import { useLayoutEffect, useRef } from "react";

const KEEP_NO_POSITION = { disabled: true };
// Rows beyond the edge are drawn again on every key of a search, so they are kept few.
const DRAW_DISTANCE = 120;
const idOf = (item) => item.id;

/** A recycling list that returns to its top whenever `filter` changes. */
export default function List({ filter, ...props }) {
  const list = useRef(null);
  useLayoutEffect(() => {
    if (list.current.getAbsoluteLastScrollOffset() > 0)
      list.current.scrollToTop({ animated: false });
  }, [filter]);

  return (
    <FlashList
      ref={list}
      tabIndex={0}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_NO_POSITION}
      {...props}
    />
  );
}
