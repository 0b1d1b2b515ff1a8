import { FlashList } from "@shopify/flash-list";
import { useLayoutEffect, useRef } from "react";

const KEEP_NO_POSITION = { disabled: true };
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
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_NO_POSITION}
      {...props}
    />
  );
}
