import "./nativeParts.js";
import { fork } from "node:child_process";
import { once } from "node:events";
import {
  act,
  fireEvent,
  renderAsync,
  screen,
  waitFor,
  configure,
} from "@testing-library/react-native";
import { Dimensions, StyleSheet } from "react-native";
import { createApp } from "../../App.js";
import { createStandInPrinter } from "../../dev/standInPrinter.js";
import { createHttp } from "../../platform/http.js";
import { createTablet } from "../support/tablet.js";

const TABLET = { width: 1180, height: 820, scale: 2, fontScale: 1 };
const PHONE = { ...TABLET, width: 390, height: 844 };

// A first run compiles each screen when it is first opened.
jest.setTimeout(300_000);
configure({ asyncUtilTimeout: 60_000 });

let child;
let server;
let complaints;

beforeAll(async () => {
  child = fork(require.resolve("./server.js"), { execArgv: [] });
  [server] = await once(child, "message");
});

afterAll(() => {
  child.disconnect();
  return once(child, "exit");
});

beforeEach(() => {
  // Replies from a real server arrive when they like, not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  complaints = ["warn", "error"].map((level) => jest.spyOn(console, level));
});

afterEach(() => {
  const said = complaints.flatMap(({ mock }) => mock.calls);
  complaints.forEach((spy) => spy.mockRestore());
  expect(said).toEqual([]);
});

const see = async (text) => expect((await screen.findAllByText(text))[0]).toBeVisible();

const isResting = (node) =>
  node !== null &&
  (StyleSheet.flatten(node.props.style)?.pointerEvents === "box-only" || isResting(node.parent));

async function tap(name, role = "button") {
  const [target] = await screen.findAllByRole(role, { name, disabled: false });
  // A new sheet's buttons rest for a moment.
  await waitFor(() => expect(isResting(target)).toBe(false));
  // A press that opens a sheet gives a promise that lasts until it closes.
  await act(async () => void fireEvent.press(target));
}

async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Tells views that wait for their size that they have the window. */
function layOut() {
  const event = {
    nativeEvent: { layout: { x: 0, y: 0, ...Dimensions.get("window") } },
    persist() {},
  };
  const waiting = screen.root.findAll(
    (node) => typeof node.type === "string" && node.props.onLayout,
  );
  return act(async () => waiting.forEach(({ props }) => props.onLayout(event)));
}

function ask(path) {
  const { url, admin, locationId } = server;
  return createHttp(url).request({
    method: "GET",
    path,
    params: { locationId },
    token: admin.token,
  });
}

async function signIn({ email, password }, size) {
  Dimensions.set({ window: size, screen: size });
  const { hardware, line, disk, speaker } = createTablet(server.url);
  const labelPrinter = createStandInPrinter();
  const App = createApp({
    ...hardware,
    http: line,
    storage: disk.connect(),
    labelPrinter,
    pickers: { canUseCamera: true },
    views: {},
  });
  await renderAsync(<App />);
  await type("Email", email);
  await type("Password", password);
  await tap("Sign in");
  await tap(/Alder/);
  return { speaker, printed: () => labelPrinter.store.getState().jobs };
}

test("a cook ticks prep, then finds, reads, labels and times a recipe", async () => {
  const { speaker, printed } = await signIn(server.cook, TABLET);

  await tap("Prep List", "tab");
  await tap("Aioli", "checkbox");
  await see(/^Done .*Carla/);
  await waitFor(async () => {
    expect((await ask("/prep-items")).items).toMatchObject([{ doneBy: server.cook.id }]);
  });

  await tap("Recipes", "tab");
  await see("Jalapeño Relish");
  await type("Search recipes", "SHRI");
  expect(screen.queryByText("Jalapeño Relish")).toBeNull();
  await tap(/Shrimp Roll/);
  await see(/poached shrimp/);
  await see(/from Aioli/);

  await tap("Spanish");
  await layOut();
  await see(/Tuesta el pan/);
  await tap(/^(Close|Cerrar)/);
  await tap("Review Linked Recipes");
  await see("Walk-in, top shelf");
  await tap("Jalapeño Relish", "tab");
  await see("Lowboy");
  await tap("Close");

  await tap("Print Label");
  await tap("Print 1 label");
  await type("Printer address", "127.0.0.1");
  await tap("Save");
  await tap("Print 1 label");
  await see("Printed 1 label");
  expect(printed()).toMatchObject([{ copies: 1 }]);
  await waitFor(async () => {
    const print = {
      itemText: "Shrimp Roll",
      printedBy: server.cook.id,
      allergens: ["egg", "shellfish"],
    };
    expect((await ask("/printlog")).items).toMatchObject([print]);
  });

  await tap("Start Timer");
  await type("Minutes", "0");
  await type("Seconds", "1");
  await tap("Start 00:01");
  await see("Shrimp Roll is done");
  expect(speaker.isRinging).toBe(true);
  await tap(/^Clear/);
  expect([speaker.isRinging, screen.queryByText("Shrimp Roll is done")]).toEqual([false, null]);
});

test("an admin on a phone changes a recipe in the editor", async () => {
  await signIn(server.admin, PHONE);
  await tap("Manage", "tab");
  await see("ACTIVE");
  await tap(/Aioli/);
  await type("Label name", "House Aioli");
  await tap("Save");
  await tap(/^Save recipe/i);
  await see("ACTIVE");
  await waitFor(async () => {
    expect(await ask(`/recipes/${server.aioli.id}`)).toMatchObject({
      labelName: "House Aioli",
      version: 2,
    });
  });
});
