import { canUsePin } from "../../data/crew/selectors.js";
import { useCrew } from "../../hooks/useCrew.js";
import { useWords } from "../../hooks/useWords.js";
import { orderByText } from "../../utils/text.js";
import RoundCheck from "../controls/RoundCheck.js";
import Row from "../layout/Row.js";
import Avatar from "./Avatar.js";

export default function CrewList({ onChoose }) {
  const { t } = useWords();
  const { people, currentId } = useCrew((crew) => crew);
  return orderByText(people, ({ displayName }) => displayName).map((person) => (
    <Row
      key={person.id}
      start={<Avatar name={person.displayName} />}
      title={person.displayName}
      detail={t(canUsePin(person) ? "crew.pin" : "signIn.password")}
      end={person.id === currentId ? <RoundCheck checked /> : undefined}
      onPress={() => onChoose(person.id)}
    />
  ));
}
