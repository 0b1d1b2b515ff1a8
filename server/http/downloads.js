import { mimeTypeOf } from "../../src/constants/fileTypes.js";

export function sendDownload(reply, fileName, stream) {
  const type = mimeTypeOf(fileName);
  return reply
    .type(type.startsWith("text/") ? `${type}; charset=utf-8` : type)
    .header("content-disposition", `attachment; filename="ninthpan-${fileName}"`)
    .send(stream);
}
