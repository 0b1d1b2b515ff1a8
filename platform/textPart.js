/** Pasted text as a file in a form. React Native sends a part's `string` as its content. */
export const textPart = ({ name, text }) => ({ name, type: "text/plain", string: text });
