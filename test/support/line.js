import { createHttp } from "../../platform/http.js";
import { ApiError } from "../../src/data/services.js";

export const noAnswer = () => Promise.reject(new ApiError({ code: "offline" }));

export const serverError = () => Promise.reject(new ApiError({ code: "server_error" }, 500));

/** The real HTTP service behind bad Wi-Fi: `meddle(request, send)` decides each request's fate. */
export function createLine(serverUrl) {
  const http = createHttp(serverUrl);
  const line = {
    urlOf: http.urlOf,
    meddle: serverUrl ? null : noAnswer,
    paths: [],

    request(request) {
      const send = () => http.request(request);
      line.paths.push(request.path);
      return line.meddle?.(request, send) ?? send();
    },

    cut: () => (line.meddle = noAnswer),
    mend: () => (line.meddle = null),

    /** Holds back the next reply from a path. Resolves, once it is held, with its release. */
    holdReply: (path) =>
      new Promise((onHeld) => {
        line.meddle = (request, send) => {
          if (request.path !== path) return undefined;
          line.mend();
          return send().finally(() => new Promise(onHeld));
        };
      }),
  };
  return line;
}
