import { dateAndTime } from "../domain/dates.js";
import { useStaff } from "../hooks/useCopy.js";
import { dotted } from "../utils/text.js";
import Card from "./layout/Card.js";
import Text from "./Text.js";

export default function NoticeCard({ notice }) {
  const sender = useStaff().get(notice.sentBy);
  return (
    <Card gap="tight">
      <Text size="heading">{notice.title}</Text>
      <Text>{notice.body}</Text>
      <Text size="caption" tone="muted">
        {dotted(sender?.displayName, dateAndTime(notice.sentAt))}
      </Text>
    </Card>
  );
}
