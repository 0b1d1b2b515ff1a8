import fastifyStatic from "@fastify/static";
import { notFound } from "../errors.js";

const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\./;

function setHeaders(reply, path) {
  const isHashed = HASHED_NAME.test(path);
  reply.header("cache-control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
  // Lets the service worker answer for "/" too, so that a bookmark opens offline.
  if (path.includes("sw.js")) reply.header("service-worker-allowed", "/");
  // The PDF viewer is one page with inline scripts, and its own policy forbids it the network.
  if (isHashed && path.includes(".html")) {
    reply.header("content-security-policy", "sandbox allow-scripts; frame-ancestors 'self'");
  }
}

/** Serves the built web app under /app. Any page's address gets the app, which routes by itself. */
export async function webApp(app, { webDir }) {
  const hidden = { schema: { hide: true } };
  app.get("/", hidden, (request, reply) => reply.redirect("/app/"));

  await app.register(
    async (pages) => {
      await pages.register(fastifyStatic, {
        root: webDir,
        preCompressed: true,
        cacheControl: false,
        dotfiles: "ignore",
        setHeaders,
      });
      pages.setNotFoundHandler((request, reply) => {
        const isPage =
          ["GET", "HEAD"].includes(request.method) && !/\.\w+$/.test(request.url.split("?")[0]);
        if (!isPage) throw notFound();
        return reply.sendFile("index.html");
      });
    },
    { prefix: "/app" },
  );
}
