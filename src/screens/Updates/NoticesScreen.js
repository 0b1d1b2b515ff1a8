import Button from "../../components/controls/Button.js";
import Footer from "../../components/layout/Footer.js";
import Page from "../../components/layout/Page.js";
import Screen from "../../components/layout/Screen.js";
import NoticeCard from "../../components/NoticeCard.js";
import EmptyState from "../../components/status/EmptyState.js";
import { useHasRole } from "../../hooks/useCrew.js";
import { useNotices } from "../../hooks/useNews.js";
import { useWords } from "../../hooks/useWords.js";
import { useManageDialog } from "../Manage/deferredParts.js";

export default function NoticesScreen() {
  const { t } = useWords();
  const notices = useNotices();
  const isManager = useHasRole("manager");
  const openNoticeForm = useManageDialog("NoticeDialog");
  return (
    <Screen title={t("notices.title")}>
      <Page narrow>
        {notices.length === 0 && (
          <EmptyState icon="campaign" title={t("notices.empty")} text={t("notices.emptyText")} />
        )}
        {notices.map((notice) => (
          <NoticeCard key={notice.id} notice={notice} />
        ))}
      </Page>
      {isManager && (
        <Footer>
          <Button icon="send" title={t("notices.send")} onPress={openNoticeForm} />
        </Footer>
      )}
    </Screen>
  );
}
