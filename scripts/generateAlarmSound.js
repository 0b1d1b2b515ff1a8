// Writes the timer alarm: bursts of two alternating tones near 3 kHz, where hearing is keenest and
// extractor fans are quiet, over a lower tone for ears that have lost the high ones.
import { writeFileSync } from "node:fs";

const SAMPLE_RATE = 8000;
// iOS plays its default sound in place of one that lasts 30 s or more.
const SECONDS = 25;
const BEEP_PITCHES = [2637, 3136, 2637, 3136];
const BEEP_SECONDS = 0.11;
const BEEP_SPACING = 0.16;
const FADE_SECONDS = 0.005;

function levelAt(secondsIntoBurst) {
  const pitch = BEEP_PITCHES[Math.floor(secondsIntoBurst / BEEP_SPACING)];
  const time = secondsIntoBurst % BEEP_SPACING;
  if (!pitch || time > BEEP_SECONDS) return 0;
  const fade = Math.min(1, time / FADE_SECONDS, (BEEP_SECONDS - time) / FADE_SECONDS);
  const phase = 2 * Math.PI * pitch * time;
  return fade * (0.7 * Math.sin(phase) + 0.28 * Math.sin(phase / 3));
}

function chunk(name, ...parts) {
  const body = Buffer.concat(parts);
  const header = Buffer.alloc(8, name);
  header.writeUInt32LE(body.length, 4);
  return Buffer.concat([header, body]);
}

const burst = Buffer.alloc(SAMPLE_RATE * 2);
for (let sample = 0; sample < SAMPLE_RATE; sample++) {
  burst.writeInt16LE(Math.round(levelAt(sample / SAMPLE_RATE) * 0x7fff), sample * 2);
}

const format = Buffer.alloc(16);
format.writeUInt16LE(1, 0); // PCM
format.writeUInt16LE(1, 2); // channels
format.writeUInt32LE(SAMPLE_RATE, 4);
format.writeUInt32LE(SAMPLE_RATE * 2, 8); // bytes a second
format.writeUInt16LE(2, 12); // bytes a sample
format.writeUInt16LE(16, 14); // bits a sample

writeFileSync(
  new URL("../assets/sounds/timer_alarm.wav", import.meta.url),
  chunk(
    "RIFF",
    Buffer.from("WAVE"),
    chunk("fmt ", format),
    chunk("data", ...Array(SECONDS).fill(burst)),
  ),
);
