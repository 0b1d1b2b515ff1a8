import { clamp } from "../../../utils/numbers.js";

const [LEAST_WIDTH, MOST_WIDTH, LEAST_HEIGHT] = [300, 900, 240];
const [LEAST_FONT, MOST_FONT] = [16, 38];
const MARGIN = 8;

// A frame is `{x, y, width, height}` within a `room` of `{width, height}`.

export function fitFrame(frame, room) {
  const width = clamp(frame.width, LEAST_WIDTH, Math.min(MOST_WIDTH, room.width - 2 * MARGIN));
  const height = clamp(frame.height, LEAST_HEIGHT, room.height - 2 * MARGIN);
  return {
    width,
    height,
    x: clamp(frame.x, MARGIN, room.width - width - MARGIN),
    y: clamp(frame.y, MARGIN, room.height - height - MARGIN),
  };
}

export function openingFrame(room) {
  return { x: room.width * 0.22, y: MARGIN, width: 640, height: room.height * 0.82 };
}

export function fontSizeAt(width) {
  const share = (width - LEAST_WIDTH) / (MOST_WIDTH - LEAST_WIDTH);
  return Math.round(LEAST_FONT + share * (MOST_FONT - LEAST_FONT));
}
