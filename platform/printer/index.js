import { NativeModules } from "react-native";
import { createTcpPrinter } from "./tcpPrinter.js";

function connect(options) {
  // Importing it throws in a build that lacks its native half, and Metro makes that fatal. The rest
  // of the app has to work without a printer.
  if (!NativeModules.TcpSockets) throw new Error("This build has no TCP module");
  return require("react-native-tcp-socket").createConnection(options);
}

export function createLabelPrinter() {
  return createTcpPrinter({ connect });
}
