// Naming the formats makes Safari hand over a JPEG in place of a HEIC.
const MEDIA_TYPES = {
  photo: ["image/jpeg", "image/png", "image/webp"],
  video: ["video/mp4", "video/quicktime"],
};

/** Opens within the tap that asked for it, as Safari demands, so nothing may be awaited first. */
function chooseFiles({ types, multiple = false, fromCamera = false }) {
  const input = document.createElement("input");
  const accept = types.includes("*/*") ? "" : types.join(",");
  Object.assign(input, { type: "file", accept, multiple, hidden: true });
  if (fromCamera) input.setAttribute("capture", "environment");
  document.body.append(input);

  return new Promise((resolve) => {
    function finish() {
      input.remove();
      resolve([...input.files].map((file) => ({ name: file.name, size: file.size, part: file })));
    }
    input.addEventListener("change", finish);
    input.addEventListener("cancel", finish);
    input.click();
  });
}

export function createPickers() {
  return {
    canUseCamera: "capture" in HTMLInputElement.prototype,
    async pickMedia({ source, kinds, multiple }) {
      const types = kinds.flatMap((kind) => MEDIA_TYPES[kind]);
      const files = await chooseFiles({ types, multiple, fromCamera: source === "camera" });
      return files.map((file) => ({
        ...file,
        kind: file.part.type.startsWith("video/") ? "video" : "photo",
      }));
    },
    pickDocuments: ({ types, multiple }) => chooseFiles({ types, multiple }),
  };
}
