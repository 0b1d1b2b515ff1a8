import { memo } from "react";
import { useLocation } from "../../hooks/useCrew.js";
import NoticeStrip from "./NoticeStrip.js";
import SyncStrip from "./SyncStrip.js";

function StatusStrips() {
  if (!useLocation()) return null;
  return (
    <>
      <SyncStrip />
      <NoticeStrip />
    </>
  );
}

export default memo(StatusStrips);
