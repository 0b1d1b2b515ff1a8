// Runs inside the page that scripts/generatePdfViewer.js builds, after pdf.js. It only draws to
// canvases: no links, forms or scripts of the PDF are brought to life.

// iOS refuses a canvas above 16 million pixels, and several pages are drawn at once.
const MOST_CANVAS_PIXELS = 8_000_000;

const column = document.querySelector("main");
const sheetsInReach = new Set();
const drawings = new Map();
let chunks = [];
let loading = null;

function tellApp(message) {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, "*");
}

function stopDrawing(sheet) {
  drawings.get(sheet)?.task?.cancel();
  drawings.delete(sheet);
}

function show(sheet, ...canvases) {
  // Safari holds a canvas's memory until its size is zero.
  for (const old of sheet.children) old.width = 0;
  sheet.replaceChildren(...canvases);
}

async function draw(sheet) {
  const drawing = { width: sheet.clientWidth * window.devicePixelRatio };
  if (drawing.width === 0 || drawings.get(sheet)?.width === drawing.width) return;
  stopDrawing(sheet);
  drawings.set(sheet, drawing);
  const isCurrent = () => drawings.get(sheet) === drawing;

  try {
    const page = await (await loading.promise).getPage(Number(sheet.dataset.page));
    if (!isCurrent()) return;
    const { width, height } = page.getViewport({ scale: 1 });
    sheet.style.aspectRatio = `${width} / ${height}`;
    const scale = Math.min(drawing.width / width, Math.sqrt(MOST_CANVAS_PIXELS / (width * height)));
    const viewport = page.getViewport({ scale });
    const canvas = document.createElement("canvas");
    Object.assign(canvas, { width: viewport.width, height: viewport.height });
    drawing.task = page.render({ canvasContext: canvas.getContext("2d"), viewport });
    await drawing.task.promise;
    if (isCurrent()) show(sheet, canvas);

    // The page's words, for screen readers.
    const { items } = await page.getTextContent();
    const words = items
      .map(({ str }) => str)
      .join(" ")
      .trim();
    if (words) sheet.setAttribute("aria-label", words);
    page.cleanup();
  } catch {
    if (isCurrent()) tellApp({ type: "error" });
  }
}

function release(sheet) {
  sheetsInReach.delete(sheet);
  stopDrawing(sheet);
  show(sheet);
}

const reach = new IntersectionObserver(
  (entries) => {
    for (const { target, isIntersecting } of entries) {
      if (isIntersecting && target.isConnected) sheetsInReach.add(target);
      else release(target);
    }
    sheetsInReach.forEach(draw);
  },
  { root: document, rootMargin: "50% 0px" },
);

function blankSheet(number, { width, height }) {
  const sheet = document.createElement("div");
  sheet.dataset.page = number;
  sheet.setAttribute("role", "img");
  sheet.setAttribute("aria-label", number);
  sheet.style.aspectRatio = `${width} / ${height}`;
  return sheet;
}

async function open() {
  reach.disconnect();
  sheetsInReach.forEach(release);
  column.replaceChildren();
  loading?.destroy();
  const task = window.pdfjsLib.getDocument({ data: chunks.join(""), isEvalSupported: false });
  loading = task;
  chunks = [];

  try {
    const pdf = await task.promise;
    const firstSize = (await pdf.getPage(1)).getViewport({ scale: 1 });
    if (loading !== task) return;
    for (let number = 1; number <= pdf.numPages; number++) {
      reach.observe(column.appendChild(blankSheet(number, firstSize)));
    }
    tellApp({ type: "loaded", pages: pdf.numPages });
  } catch {
    if (loading === task) tellApp({ type: "error" });
  }
}

/** Keeps the top left corner in place, since that is where the cook is reading. */
function setZoom({ zoom }) {
  const { scrollX, scrollY } = window;
  const widthBefore = column.clientWidth;
  column.style.width = `${Math.min(4, Math.max(1, zoom)) * 100}%`;
  const growth = column.clientWidth / widthBefore;
  window.scrollTo(scrollX * growth, scrollY * growth);
}

const handlers = { chunk: ({ data }) => chunks.push(atob(data)), open, zoom: setZoom };

function receive({ source, data }) {
  if (typeof data !== "string" || (source && source !== window.parent)) return;
  try {
    const message = JSON.parse(data);
    handlers[message.type](message);
  } catch {
    tellApp({ type: "error" });
  }
}

new ResizeObserver(() => sheetsInReach.forEach(draw)).observe(column);
// Capturing also hears Android's WebView, which sends to the document.
window.addEventListener("message", receive, true);
tellApp({ type: "ready" });
