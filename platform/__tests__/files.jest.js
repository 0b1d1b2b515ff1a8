import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { createFileCache } from "../fileCache";
import { createSharing } from "../sharing";
import { files, requests, resetFileSystem, responses } from "./fakes/fileSystem.js";

jest.mock("expo-file-system", () => require("./fakes/fileSystem.js"));
jest.mock("expo-print", () => ({ printAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const KEY = "pdf-1-v3";
const SOURCE = { url: "https://kitchen.test/files/1", headers: { Authorization: "Bearer t" } };
const cache = createFileCache();

async function settled(promise) {
  const [outcome] = await Promise.allSettled([promise, jest.runAllTimersAsync()]);
  return outcome.status;
}

function download(response) {
  responses.set(SOURCE.url, response);
  return cache.download(KEY, SOURCE);
}

beforeEach(resetFileSystem);

test("a download is kept among the documents until it is removed", async () => {
  expect([await cache.keys(), await cache.uri(KEY), await cache.base64(KEY)]).toEqual([
    [],
    null,
    null,
  ]);
  await settled(download({ chunks: ["%P", "DF"] }));
  expect(requests).toEqual([SOURCE]);
  expect(await cache.uri(KEY)).toMatch("file:///documents/");
  expect([await cache.keys(), await cache.base64(KEY)]).toEqual([[KEY], btoa("%PDF")]);
  await cache.remove([KEY, "never-stored"]);
  expect(await cache.has(KEY)).toBe(false);
});

test.each([
  ["a refusal", { status: 404 }],
  ["a broken connection", { chunks: ["ne", new Error("reset")] }],
  ["a body cut short", { chunks: ["ne"], totalBytes: 3 }],
  ["a Wi-Fi login page", { chunks: ["\n<!doctype html>"] }],
  ["15 s of silence", { chunks: ["new"], gapMs: 15_001 }],
])("%s rejects and leaves only the earlier file", async (_name, response) => {
  await settled(download({ chunks: ["old"] }));
  expect(await settled(download(response))).toBe("rejected");
  expect([...files.values()]).toEqual(["old"]);
});

test("a slow download is hidden until whole, shared by callers, and may outlast 15 s", async () => {
  const first = download({ chunks: [..."slow"], gapMs: 10_000 });
  await jest.advanceTimersByTimeAsync(25_000);
  expect([await cache.has(KEY), await cache.keys()]).toEqual([false, []]);
  await settled(Promise.all([first, cache.download(KEY, SOURCE)]));
  expect([await cache.base64(KEY), requests.length]).toEqual([btoa("slow"), 1]);
});

test("an export is shared under a safe name", async () => {
  responses.set(SOURCE.url, { chunks: ["a,b"] });
  await settled(
    createSharing().saveDownload({ ...SOURCE, name: "log 01/10.csv", mimeType: "text/csv" }),
  );
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri, files.get(uri), mimeType]).toEqual([
    "file:///cache/exports/log 01-10.csv",
    "a,b",
    "text/csv",
  ]);
});

test("closing the print sheet is no error, and a failed job is", async () => {
  const { printHtml } = createSharing();
  printAsync.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" });
  await expect(printHtml("<p>")).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce(new Error("Printing job encountered an error"));
  await expect(printHtml("<p>")).rejects.toThrow("Printing job");
});

test("a printed page keeps clear of the paper's edge", async () => {
  await createSharing().printHtml("<p>");
  expect(printAsync.mock.lastCall[0].margins).toEqual({ top: 45, right: 45, bottom: 45, left: 45 });
});
