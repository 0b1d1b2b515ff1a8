import { hasRole, isVisibleAt, ROLES, worksAt } from "../../src/domain/access.js";
import { digest } from "../accounts/secrets.js";
import { findCaller } from "../accounts/sessions.js";
import { createRequestLimiter } from "../accounts/throttle.js";
import { forbidden, notFound, signedOut } from "../errors.js";
import { findCallerByLink } from "../files/links.js";
import { maySeeFile } from "../files/records.js";

/*
 * Every route's `config` says who may call it, and this file alone enforces that:
 *
 *   access      "public", or the least role
 *   resource    the table that `:id` names. The row must be the caller's organization's, and one
 *               that they may see. It is left on `request.resource`.
 *   creates     the row need not exist yet
 *   takesLink   a signed file link may stand in for the bearer token
 *
 * A `locationId` or `locationIds` anywhere in the query or body must be among the caller's own.
 */

const atOwnLocation = (db, user, row) => !row.locationId || worksAt(user, row.locationId);

const VISIBILITY = {
  files: maySeeFile,
  recipes: (db, user, recipe) =>
    hasRole(user, "admin") || user.locationIds.some((id) => isVisibleAt(recipe, id)),
};

function locationIdsIn(value) {
  if (value === null || typeof value !== "object") return [];
  const { locationId, locationIds } = value;
  return [locationId ?? [], locationIds ?? [], Object.values(value).flatMap(locationIdsIn)].flat();
}

function identify(db, request) {
  const { link } = request.query;
  if (request.routeOptions.config.takesLink && typeof link === "string") {
    return findCallerByLink(db, request.params.id, link);
  }
  const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "") ?? [];
  return token && findCaller(db, { tokenHash: digest(token) });
}

async function loadResource(db, user, id, { resource, creates }) {
  const row = await db[resource].first(creates ? { id } : { id, orgId: user.orgId });
  if (!row && creates) return null;
  const isVisible = VISIBILITY[resource] ?? atOwnLocation;
  if (row?.orgId !== user.orgId || !(await isVisible(db, user, row))) throw notFound();
  return row;
}

export function guardRoutes(app, { requestsPerMinute }) {
  const { db } = app.store;
  const countRequest = createRequestLimiter(db, requestsPerMinute);
  app
    .decorateRequest("caller", null)
    .decorateRequest("user", null)
    .decorateRequest("resource", null);

  app.addHook("onRoute", ({ method, url, config }) => {
    if (["public", ...ROLES].includes(config?.access)) return;
    throw new Error(`${method} ${url} does not say who may call it`);
  });

  // Before the body is read, so that a stranger cannot make the server parse anything.
  app.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store");
    const { access } = request.routeOptions.config;
    if (access === "public") return;
    const caller = await identify(db, request);
    if (!caller) throw signedOut();
    await countRequest(caller.session.id);
    if (!hasRole(caller.user, access)) throw forbidden();
    Object.assign(request, { caller, user: caller.user });
  });

  app.addHook("preHandler", async (request) => {
    const { user, query, body, params, routeOptions } = request;
    if (!user) return;
    if (locationIdsIn([query, body]).some((id) => !worksAt(user, id))) throw forbidden();
    if (routeOptions.config.resource) {
      request.resource = await loadResource(db, user, params.id, routeOptions.config);
    }
  });
}
