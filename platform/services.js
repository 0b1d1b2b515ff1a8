import { createAlarm } from "./alarm";
import { createDevice } from "./device";
import { createFileCache } from "./fileCache";
import { createHttp } from "./http.js";
import { createPickers } from "./pickers";
import { createLabelPrinter } from "./printer";
import { createSecrets } from "./secrets";
import { createSharing } from "./sharing";
import { createSocketChannel } from "./socket.js";
import { createStorage } from "./storage";
import { views } from "./views/index.js";

/** The real implementation of each interface in `src/data/services.js`. */
export function createServices(serverUrl) {
  const http = createHttp(serverUrl);
  return {
    http,
    noticeChannel: createSocketChannel(http),
    labelPrinter: createLabelPrinter(),
    alarm: createAlarm(),
    storage: createStorage(),
    secrets: createSecrets(),
    fileCache: createFileCache(),
    pickers: createPickers(),
    sharing: createSharing(),
    device: createDevice(),
    views,
  };
}
