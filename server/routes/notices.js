import { idField } from "../../src/domain/schemas/fields.js";
import { noticeSchema } from "../../src/domain/schemas/kitchen.js";
import { idTaken } from "../errors.js";
import { withoutBookkeeping } from "../sync/lists.js";

async function sendNotice({ db, orgId, userId, revision, now, announce }, notice) {
  const earlier = await db.notices.get(notice.id);
  if (earlier?.sentBy === userId) return withoutBookkeeping(earlier);
  if (earlier) throw idTaken();
  const row = { ...notice, orgId, sentBy: userId, sentAt: now, revision };
  await db.notices.insert([row]);
  announce("notices");
  return withoutBookkeeping(row);
}

export async function noticeRoutes(app) {
  app.post("/notices", {
    config: { access: "manager" },
    schema: {
      summary: "Send a notice. A repeat of its id is sent once",
      body: noticeSchema.extend({ id: idField }),
    },
    handler: ({ user, body }) => app.write(user, (change) => sendNotice(change, body)),
  });
}
