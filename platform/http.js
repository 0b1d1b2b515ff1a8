import { create } from "axios";
import { DAY } from "../src/constants/time.js";
import { ApiError } from "../src/data/services.js";

const ANSWER_LIMIT_MS = 15_000;
const UPLOAD_STALL_LIMIT_MS = 60_000;
// An import or a large upload is still being worked on after its last byte has gone.
const WORK_LIMIT_MS = 10 * 60_000;

function textPart(form, { name, text }) {
  const type = "text/plain";
  // React Native's FormData takes no File, and sends a part's `string` as its content.
  return form.getParts ? { name, type, string: text } : new File([text], name, { type });
}

function formOf(files) {
  const form = new FormData();
  for (const file of files) form.append("file", file.part ?? textPart(form, file));
  return form;
}

/** Our own deadline: Android applies a request's timeout to the whole of an upload. */
function createDeadline(cancelSignal) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timeout;
  let hasEnded = false;
  cancelSignal?.addEventListener("abort", abort);
  if (cancelSignal?.aborted) abort();
  return {
    signal: controller.signal,
    end() {
      hasEnded = true;
      clearTimeout(timeout);
      cancelSignal?.removeEventListener("abort", abort);
    },
    allow(ms) {
      clearTimeout(timeout);
      // axios throttles progress events, so one can come after the request has ended.
      if (!hasEnded) timeout = setTimeout(abort, ms);
    },
  };
}

export function createHttp(baseURL) {
  // Expo's fetch cannot upload a file from its address, so devices must use XHR.
  const client = create({
    baseURL,
    adapter: ["xhr", "http"],
    allowAbsoluteUrls: false,
    maxRedirects: 0,
    // Out of the deadline's way. Given none, iOS may apply its own 60 s to a long import.
    timeout: DAY,
    validateStatus: null,
  });

  async function send({ method, path, params, body, files, token, patient, signal, onProgress }) {
    const deadline = createDeadline(signal);
    function onUploadProgress({ progress = 0 }) {
      deadline.allow(progress < 1 ? UPLOAD_STALL_LIMIT_MS : WORK_LIMIT_MS);
      onProgress?.(Math.min(progress, 1));
    }
    if (files) onUploadProgress({});
    else deadline.allow(patient ? WORK_LIMIT_MS : ANSWER_LIMIT_MS);
    try {
      return await client.request({
        method,
        url: path,
        params,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal: deadline.signal,
        ...(files ? { data: formOf(files), onUploadProgress } : { data: body }),
      });
    } catch (error) {
      throw new ApiError({
        code: signal?.aborted ? "cancelled" : "offline",
        message: error.message,
      });
    } finally {
      deadline.end();
    }
  }

  return {
    urlOf: (path, params) => client.getUri({ url: path, params }),

    async request(options) {
      const { status, data } = await send(options);
      const isOurs =
        status < 300 ? data && typeof data === "object" : typeof data?.code === "string";
      // A proxy's error page or a Wi-Fi login page is not our server answering.
      if (!isOurs) throw new ApiError({ code: "offline" });
      if (status >= 300) throw new ApiError(data, status);
      return data;
    },
  };
}
