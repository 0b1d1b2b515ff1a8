import { registerRootComponent } from "expo";
import { createApp } from "../App.js";
import { serverAddress } from "../platform/serverAddress";
import { createServices } from "../platform/services.js";
import DevPanel from "./DevPanel.js";
import { createPollingChannel, createSwitchableChannel } from "./noticeChannels.js";
import { createStandInPrinter } from "./standInPrinter.js";

const real = createServices(process.env.EXPO_PUBLIC_API_URL ?? serverAddress());

const services = {
  ...real,
  labelPrinter: createStandInPrinter(),
  noticeChannel: createSwitchableChannel({
    socket: real.noticeChannel,
    polling: createPollingChannel(real.http),
  }),
};

const App = createApp(services);

registerRootComponent(() => (
  <App>
    <DevPanel />
  </App>
));
