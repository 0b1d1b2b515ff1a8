// Runs react-native-tcp-socket's own JavaScript over a fake of its native half.
import { DeviceEventEmitter, NativeModules } from "react-native";
import { REPLIES } from "../../src/domain/__tests__/printerReplies.js";
import { drawLabel } from "../../src/domain/labels/drawLabel.js";
import { LANGUAGES } from "../../src/domain/labels/languages.js";
import { DEFAULT_PRINTER, PRINTER_LANGUAGES } from "../../src/domain/labels/stock.js";
import { createLabelPrinter } from "../printer";

const bitmap = drawLabel(
  {
    item: "Crème",
    chef: "González",
    prepDate: "2027-01-10",
    expiresOn: "2027-01-13",
    location: "Pier",
  },
  DEFAULT_PRINTER,
);
const jobFor = (language) => ({
  bitmap,
  copies: 1,
  settings: { ...DEFAULT_PRINTER, host: "printer.test", language },
});
const emitLater = (id, events) =>
  setTimeout(() => {
    for (const [name, details] of Object.entries(events))
      DeviceEventEmitter.emit(name, { id, ...details });
  });

const native = { addListener: jest.fn(), removeListeners: jest.fn() };

/** A healthy printer, whose every answer is followed at once by `thenEvents`. */
function answerStatus(language, thenEvents) {
  const query = Buffer.from(LANGUAGES[language].statusQuery).toString("base64");
  const data = { data: REPLIES[language].ready.toString("base64") };
  native.write.mockImplementation(
    (id, sent) => sent === query && emitLater(id, { data, ...thenEvents }),
  );
}

beforeEach(() => {
  NativeModules.TcpSockets = native;
  native.connect = jest.fn((id) => emitLater(id, { connect: { connection: {} } }));
  native.write = jest.fn();
  native.end = jest.fn();
  native.destroy = jest.fn();
});

test.each(PRINTER_LANGUAGES)("%s: status, job and status go down one socket", async (language) => {
  answerStatus(language);
  expect(await createLabelPrinter().send(jobFor(language))).toEqual({ outcome: "accepted" });
  const { statusQuery, encode } = LANGUAGES[language];
  expect(native.write.mock.calls.map(([, sent]) => sent)).toEqual(
    [statusQuery, ...encode(jobFor(language)), statusQuery].map((bytes) =>
      Buffer.from(bytes).toString("base64"),
    ),
  );
  expect(native.connect.mock.lastCall[3].connectTimeout).toBe(5000);
  expect(native.destroy).toHaveBeenCalledTimes(1);
});

test("nothing is written once the printer has hung up, which would crash Android", async () => {
  answerStatus("zpl", { end: {} });
  expect(await createLabelPrinter().send(jobFor("zpl"))).toEqual({
    outcome: "failed",
    cause: "unreachable",
    mayHavePrinted: false,
  });
  expect(native.write).toHaveBeenCalledTimes(1);
});

test("a printer that is busy with another tablet is dialled again", async () => {
  answerStatus("zpl");
  native.connect.mockImplementationOnce((id) =>
    emitLater(id, { error: { error: "Connection refused" } }),
  );
  expect(await createLabelPrinter().send(jobFor("zpl"))).toEqual({ outcome: "accepted" });
  expect(native.connect).toHaveBeenCalledTimes(2);
});

test("a build without the TCP module fails the print before it reaches the package", async () => {
  const warn = jest.spyOn(console, "warn").mockReturnValueOnce();
  NativeModules.TcpSockets = null;
  expect(await createLabelPrinter().send(jobFor("zpl"))).toEqual({
    outcome: "failed",
    cause: "fault",
    mayHavePrinted: false,
  });
  expect(warn.mock.lastCall.join()).toMatch("no TCP module");
});
