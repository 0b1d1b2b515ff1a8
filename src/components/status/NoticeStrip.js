import { useKitchen } from "../../context/ServicesContext.js";
import { useNotices } from "../../hooks/useNews.js";
import { useWords } from "../../hooks/useWords.js";
import NoticeCard from "../NoticeCard.js";
import { useAsk } from "../overlays/QuestionDialog.js";
import Note from "./Note.js";

/** A new notice shows on every screen, since a station's tablet is seldom left on Home. */
export default function NoticeStrip() {
  const { t } = useWords();
  const { settings } = useKitchen();
  const ask = useAsk();
  const notices = useNotices();
  const unread = notices.filter((notice) => notice.isUnread);
  if (unread.length === 0) return null;

  async function read() {
    const wasRead = await ask({
      title: t("notices.unread", { count: unread.length }),
      content: unread.map((notice) => <NoticeCard key={notice.id} notice={notice} />),
      answers: [{ title: t("notices.gotIt"), value: true }],
    });
    if (wasRead) settings.set({ readNoticeIds: notices.map(({ id }) => id) });
  }

  const title = unread.map((notice) => notice.title).join(" · ");
  return (
    <Note
      strip
      kind="info"
      icon="campaign"
      lines={2}
      title={title}
      action={t("notices.read")}
      onAction={read}
    />
  );
}
