import { z } from "zod";
import { LANGUAGES } from "../../src/constants/languages.js";
import { LIMITS } from "../../src/constants/limits.js";
import { deviceIdField, requiredText } from "../../src/domain/schemas/fields.js";
import { endSessions } from "../accounts/endSessions.js";
import { locationsOf } from "../accounts/locations.js";
import { changePassword, redeemCode, signIn } from "../accounts/signIn.js";
import { sessionReply } from "./shapes.js";

const passwordField = z.string().min(1).max(LIMITS.passwordMax);

const credentials = z.object({
  email: requiredText(LIMITS.email).toLowerCase(),
  password: passwordField,
  deviceId: deviceIdField.optional(),
});

export async function authRoutes(app) {
  const { db } = app.store;

  app.post("/auth/login", {
    config: { access: "public" },
    schema: { summary: "Sign in", body: credentials, response: { 200: sessionReply } },
    handler: ({ body, ip }) => signIn(app, { ...body, address: ip }),
  });

  app.post("/auth/redeem", {
    config: { access: "public" },
    schema: {
      summary: "Set a password with a one-time code, and sign in",
      body: credentials.extend({ code: requiredText(40) }),
      response: { 200: sessionReply },
    },
    handler: ({ body, ip }) => redeemCode(app, { ...body, address: ip }),
  });

  app.post("/auth/logout", {
    config: { access: "cook" },
    schema: { summary: "End this session" },
    async handler({ user, caller }) {
      await app.write(user, (change) => endSessions(change, { id: caller.session.id }));
      return {};
    },
  });

  app.post("/auth/password", {
    config: { access: "cook" },
    schema: {
      summary: "Change your password, and end your other sessions",
      body: z.object({ currentPassword: passwordField, newPassword: passwordField }),
    },
    async handler({ caller, body, ip }) {
      await changePassword(app, caller, { ...body, address: ip });
      return {};
    },
  });

  app.get("/auth/me", {
    config: { access: "cook" },
    schema: { summary: "You, your locations and this device's name" },
    async handler({ user, caller }) {
      const device = await db.devices.first({ orgId: user.orgId, id: caller.session.deviceId });
      return { user, locations: await locationsOf(db, user), deviceName: device?.name ?? "" };
    },
  });

  app.put("/auth/language", {
    config: { access: "cook" },
    schema: { summary: "Choose your language", body: z.object({ language: z.enum(LANGUAGES) }) },
    async handler({ user, body }) {
      await app.write(user, (change) => change.db.users.update({ id: user.id }, body));
      return body;
    },
  });
}
