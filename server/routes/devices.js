import { z } from "zod";
import { LIMITS } from "../../src/constants/limits.js";
import { deviceIdField, textField } from "../../src/domain/schemas/fields.js";
import { listDevices } from "../accounts/devices.js";
import { endSessions } from "../accounts/endSessions.js";
import { invalid } from "../errors.js";

export async function deviceRoutes(app) {
  app.get("/devices", {
    config: { access: "admin" },
    schema: { summary: "The devices that somebody is signed in on" },
    async handler({ user }) {
      const devices = await listDevices(app.store.db, user.orgId);
      return { items: devices.filter(({ people }) => people.length > 0) };
    },
  });

  app.put("/devices/this", {
    config: { access: "cook" },
    schema: {
      summary: "Name the device that this session is on",
      body: z.object({ name: textField(LIMITS.deviceName) }),
    },
    async handler({ user, caller, body }) {
      const id = caller.session.deviceId;
      if (!id) throw invalid("deviceId", "Was not given at sign-in");
      await app.write(user, ({ db, orgId }) => db.devices.update({ orgId, id }, body));
      return body;
    },
  });

  app.post("/devices/:id/sign-out", {
    config: { access: "admin", resource: "devices" },
    schema: { summary: "Sign everyone out of a device", params: z.object({ id: deviceIdField }) },
    async handler({ user, params }) {
      await app.write(user, (change) => endSessions(change, { deviceId: params.id }));
      return {};
    },
  });
}
