import { mimeTypeOf } from "../../src/constants/fileTypes.js";

export function sendDownload(reply, fileName, stream) {
  return reply
    .type(mimeTypeOf(fileName))
    .header("content-disposition", `attachment; filename="ninthpan-${fileName}"`)
    .send(stream);
}
