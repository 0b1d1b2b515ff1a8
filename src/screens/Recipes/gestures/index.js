export { default as LinkedReviewer } from "./LinkedReviewer.js";
export { default as SpanishCard } from "./SpanishCard.js";
