import Avatar from "../../../components/crew/Avatar.js";
import Row from "../../../components/layout/Row.js";
import Waiting from "../../../components/status/Waiting.js";
import Tag from "../../../components/Tag.js";
import { useOverlays } from "../../../context/ServicesContext.js";
import { matcherFor } from "../../../domain/book.js";
import { useServerData } from "../../../hooks/useServerData.js";
import { useWords } from "../../../hooks/useWords.js";
import { dotted } from "../../../utils/text.js";
import UserDialog from "../people/UserDialog.js";
import AddableList from "./AddableList.js";

export default function UserList({ query }) {
  const { t } = useWords();
  const overlays = useOverlays();
  const { data, error, reload } = useServerData("users");
  if (!data) return <Waiting error={error} onRetry={reload} />;
  const matches = matcherFor(query);
  const edit = (user) => overlays.open(UserDialog, { user });

  const renderItem = ({ item: user }) => (
    <Row
      start={<Avatar name={user.displayName} />}
      title={user.displayName}
      detail={dotted(t(`roles.${user.role}`), user.email)}
      onPress={() => edit(user)}
    >
      {!user.active && <Tag>{t("catalog.inactive")}</Tag>}
      {user.active && !user.hasPassword && <Tag kind="warning">{t("users.invited")}</Tag>}
    </Row>
  );
  return (
    <AddableList
      data={data.items.filter(({ displayName, email }) => matches(displayName, email))}
      filter={query}
      renderItem={renderItem}
      addLabel={t("users.invite")}
      onAdd={edit}
    />
  );
}
