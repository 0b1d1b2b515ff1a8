/** Ends sessions, and marks their people as changed so that shared tablets and sockets notice. */
export async function endSessions({ db, orgId, revision, announce }, where) {
  const sessions = await db.sessions.find({ orgId, ...where }, { fields: ["userId"] });
  await db.sessions.remove({ orgId, ...where });
  await db.users.update({ id: { in: sessions.map(({ userId }) => userId) } }, { revision });
  announce("staff");
}
