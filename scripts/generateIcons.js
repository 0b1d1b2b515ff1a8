// Draws Ninthpan's mark, a labelled steel ninth pan of sauce, and renders every icon from it.
import { mkdirSync } from "node:fs";
import { dirname } from "node:path";
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const ACCENT = "#1864AB";

const RIM =
  "M312 250H712Q750 250 766 280L850 432Q870 472 824 472H200Q154 472 174 432L258 280Q274 250 312 250Z";
const WELL =
  "M334 284H690Q718 284 730 307L782 406Q796 434 762 434H262Q228 434 242 406L294 307Q306 284 334 284Z";
const BODY = "M226 470H798L764 724Q755 792 686 792H338Q269 792 260 724Z";
const LEAF = "M0 0C-84-44-72-160 0-220C72-160 84-44 0 0Z";
const LABEL = `x="372" y="556" width="280" height="168" rx="22"`;
const labelLines = (name, day) => `
  <rect x="408" y="592" width="128" height="28" rx="14" fill="${name}"/>
  <rect x="408" y="642" width="208" height="48" rx="14" fill="${day}"/>`;

const PAN = `
  <linearGradient id="steel">
    <stop offset="0" stop-color="#C9D6E3"/><stop offset=".3" stop-color="#DCE5EE"/>
    <stop offset="1" stop-color="#9FB3C8"/>
  </linearGradient>
  <clipPath id="well"><path d="${WELL}"/></clipPath>
  <clipPath id="body"><path d="${BODY}"/></clipPath>
  <path d="${BODY}" fill="url(#steel)"/>
  <rect y="470" width="1024" height="50" fill="#7F98B2" clip-path="url(#body)"/>
  <path d="${RIM}" fill="#C9D6E3" transform="translate(0 22)"/>
  <path d="${RIM}" fill="#C9D6E3" transform="translate(0 11)"/>
  <path d="${RIM}" fill="#FFFFFF"/>
  <g clip-path="url(#well)">
    <rect width="1024" height="1024" fill="#9FB3C8"/>
    <path d="M200 280H312L344 440H200Z" fill="#7F98B2"/>
    <path d="M824 280H712L680 440H824Z" fill="#C0CFDE"/>
    <path d="M352 330H672Q700 330 712 352L760 440H264L312 352Q324 330 352 330Z" fill="#F76707"/>
  </g>
  <g transform="translate(500 392)">
    <path d="${LEAF}" fill="#2F9E44" transform="rotate(-48) scale(.78)"/>
    <path d="${LEAF}" fill="#51CF66" transform="rotate(28)"/>
  </g>
  <rect ${LABEL} fill="#FFFFFF"/>
  ${labelLines("#212529", ACCENT)}`;

// Android tints these by their transparency alone.
const SILHOUETTE = `
  <mask id="cut">
    <path d="${BODY}" fill="white"/>
    <path d="${RIM}" fill="black" transform="translate(0 36)"/>
    <path d="${RIM}" fill="white"/><path d="${WELL}" fill="black"/>
    <rect ${LABEL} fill="black"/>${labelLines("white", "white")}
  </mask>
  <rect width="1024" height="1024" fill="white" mask="url(#cut)"/>`;

const ground = (radius) => `<rect width="1024" height="1024" rx="${radius}" fill="${ACCENT}"/>`;
const scaled = (art, scale) =>
  `<g transform="translate(512 512) scale(${scale}) translate(-512 -516)">${art}</g>`;

// Launchers crop an adaptive icon to its middle 61%, and browsers a maskable one to 80%.
const ICONS = [
  { path: "assets/icons/icon.png", size: 1024, art: ground(0) + scaled(PAN, 1.08), opaque: true },
  { path: "assets/icons/adaptive.png", size: 1024, art: scaled(PAN, 0.74) },
  { path: "assets/icons/monochrome.png", size: 1024, art: scaled(SILHOUETTE, 0.74) },
  { path: "assets/icons/notification.png", size: 96, art: scaled(SILHOUETTE, 1.36) },
  { path: "assets/icons/splash.png", size: 1024, art: scaled(PAN, 1) },
  { path: "assets/icons/mark.png", size: 288, art: scaled(PAN, 1.36) },
  { path: "assets/icons/favicon.png", size: 96, art: ground(220) + scaled(PAN, 1.26) },
  { path: "public/icon-192.png", size: 192, art: ground(0) + scaled(PAN, 1), opaque: true },
  { path: "public/icon-512.png", size: 512, art: ground(0) + scaled(PAN, 1), opaque: true },
];

for (const { path, size, art, opaque = false } of ICONS) {
  const file = fileURLToPath(new URL(`../${path}`, import.meta.url));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${art}</svg>`;
  mkdirSync(dirname(file), { recursive: true });
  await sharp(Buffer.from(svg))
    .resize(size)
    .flatten(opaque)
    .png({ compressionLevel: 9 })
    .toFile(file);
}
