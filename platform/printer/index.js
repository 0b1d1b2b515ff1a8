import { createTcpPrinter } from "./tcpPrinter.js";

export function createLabelPrinter() {
  // Loaded at first use: importing it throws in a build that lacks its native half, and the rest
  // of the app has to work without a printer.
  return createTcpPrinter({
    connect: (options) => require("react-native-tcp-socket").createConnection(options),
  });
}
