import compress from "@fastify/compress";
import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import multipart from "@fastify/multipart";
import swagger from "@fastify/swagger";
import websocket from "@fastify/websocket";
import Fastify from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { LIMITS } from "../src/constants/limits.js";
import { MINUTE } from "../src/constants/time.js";
import { notFound } from "./errors.js";
import { createDisk } from "./files/disk.js";
import { closeConnectionsAsTheyFinish } from "./http/draining.js";
import { replyWithError } from "./http/errorReplies.js";
import { OPEN_API_OPTIONS } from "./http/openApi.js";
import { webApp } from "./http/webApp.js";
import { api } from "./routes/index.js";
import { createWriter } from "./sync/write.js";

function securityHeaders(allowedOrigins) {
  return {
    contentSecurityPolicy: {
      directives: {
        // A logo may be a link to any host.
        imgSrc: ["*", "blob:", "data:"],
        mediaSrc: ["'self'", "blob:"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        // Would break a server on a restaurant's own network, over plain http.
        upgradeInsecureRequests: null,
      },
    },
    crossOriginResourcePolicy: { policy: allowedOrigins.length > 0 ? "same-site" : "same-origin" },
  };
}

/** The whole service on a given store. Whoever calls this listens, and closes the store. */
export function buildApp({
  store,
  filesDir,
  log,
  webDir,
  trustedProxies = false,
  allowedOrigins = [],
  requestsPerMinute,
}) {
  const app = Fastify({
    loggerInstance: log,
    trustProxy: trustedProxies,
    bodyLimit: LIMITS.jsonBytes,
    connectionTimeout: 10 * MINUTE,
    frameworkErrors: replyWithError,
  });
  app.decorate("store", store);
  app.decorate("write", createWriter(store));
  app.decorate("disk", createDisk(filesDir));

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) => replyWithError(notFound(), request, reply));
  closeConnectionsAsTheyFinish(app);

  app.register(helmet, securityHeaders(allowedOrigins));
  if (allowedOrigins.length > 0) {
    const methods = ["GET", "POST", "PUT", "DELETE"];
    app.register(cors, { origin: allowedOrigins, methods, maxAge: 600 });
  }
  app.register(compress, {
    encodings: ["gzip"],
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  app.register(multipart);
  app.register(websocket, { options: { maxPayload: 1024 } });
  app.register(swagger, OPEN_API_OPTIONS);
  app.register(api, { allowedOrigins, requestsPerMinute });
  if (webDir) app.register(webApp, { webDir });
  return app;
}
