import { registerRootComponent } from "expo";
import { createApp } from "./App.js";
import { keepAppForOffline } from "./platform/offlineShell";
import { serverAddress } from "./platform/serverAddress";
import { createServices } from "./platform/services.js";

registerRootComponent(createApp(createServices(serverAddress())));
keepAppForOffline();
