import { useWords } from "../../hooks/useWords.js";
import Stack from "../layout/Stack.js";
import Tag from "../Tag.js";
import Text from "../Text.js";
import { changeLines } from "./changeLines.js";

/** What differs between two versions of a recipe, with what can hurt a guest set apart. */
export default function ChangeList({ changes }) {
  const words = useWords();
  const lines = changes.flatMap((change) => changeLines(change, words));
  return (
    <Stack gap="tight">
      {lines.map(({ text, kind }, index) =>
        kind ? (
          <Tag key={index} kind={kind} size="body">
            {text}
          </Tag>
        ) : (
          <Text key={index}>{text}</Text>
        ),
      )}
    </Stack>
  );
}
