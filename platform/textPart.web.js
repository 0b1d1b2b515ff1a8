export const textPart = ({ name, text }) => new File([text], name, { type: "text/plain" });
