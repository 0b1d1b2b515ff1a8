import { guardRoutes } from "../http/access.js";
import { assertModestShape } from "../http/bodyShape.js";
import { authRoutes } from "./auth.js";
import { batchRoutes } from "./batches.js";
import { deviceRoutes } from "./devices.js";
import { exportRoutes } from "./exports.js";
import { fileRoutes } from "./files.js";
import { importRoutes } from "./imports.js";
import { liveRoutes } from "./live.js";
import { locationRoutes } from "./locations.js";
import { noticeRoutes } from "./notices.js";
import { prepItemRoutes } from "./prepItems.js";
import { prepTemplateRoutes } from "./prepTemplates.js";
import { printLogRoutes } from "./printLog.js";
import { recipeRoutes } from "./recipes.js";
import { serviceRoutes } from "./service.js";
import { syncRoutes } from "./sync.js";
import { updateRoutes } from "./updates.js";
import { userRoutes } from "./users.js";

const RESOURCES = [
  serviceRoutes,
  authRoutes,
  userRoutes,
  locationRoutes,
  deviceRoutes,
  syncRoutes,
  liveRoutes,
  recipeRoutes,
  updateRoutes,
  noticeRoutes,
  prepItemRoutes,
  prepTemplateRoutes,
  printLogRoutes,
  batchRoutes,
  fileRoutes,
  importRoutes,
  exportRoutes,
];

export async function api(app, options) {
  guardRoutes(app, options);
  app.addHook("preValidation", async ({ body }) => assertModestShape(body));
  for (const routes of RESOURCES) await app.register(routes, options);
}
