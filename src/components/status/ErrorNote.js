import { useWords } from "../../hooks/useWords.js";
import Note from "./Note.js";

export default function ErrorNote({ error, ...note }) {
  const words = useWords();
  if (!error) return null;
  const inTheWay = error.recipes?.map(({ name }) => name).join(", ");
  return <Note kind="danger" title={words.error(error)} text={inTheWay} {...note} />;
}
