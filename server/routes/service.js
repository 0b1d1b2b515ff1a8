export async function serviceRoutes(app) {
  app.get("/health", {
    config: { access: "public" },
    logLevel: "warn",
    schema: { summary: "200 while the database answers, 503 when it does not" },
    async handler() {
      await app.store.ping();
      return { status: "ok" };
    },
  });

  app.get("/openapi.json", {
    config: { access: "public" },
    schema: { summary: "This description of the API" },
    handler: async () => app.swagger(),
  });
}
