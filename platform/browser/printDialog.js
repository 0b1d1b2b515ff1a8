const FRAME_ID = "print-frame";

/** Prints a document of its own, in which no script runs, and leaves the app's page alone. */
export async function openPrintDialog(html) {
  // Some browsers return from print() with the dialog still open, so a frame stays until the next.
  document.getElementById(FRAME_ID)?.remove();

  const frame = document.createElement("iframe");
  frame.id = FRAME_ID;
  frame.dataset.testid = FRAME_ID;
  frame.setAttribute("sandbox", "allow-same-origin allow-modals");
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
