import { endSessions } from "../accounts/endSessions.js";
import { setSuspended } from "../accounts/organizations.js";
import { issueCode } from "../accounts/users.js";
import { createWriter } from "../sync/write.js";
import { describeCode, runCommand, withStore } from "./command.js";

const USAGE = `Usage: npm run operator -- COMMAND
  list               list the organizations
  suspend ORG        shut an organization's people out, by its id or name
  resume ORG         let them in again
  new-code EMAIL     replace a locked-out admin's password with a one-time code
  end-sessions       sign everyone out, as after restoring a backup`;

const allOrganizations = (db) => db.organizations.find({}, { orderBy: ["name"] });

const suspension =
  (suspended) =>
  async ({ db, write }, idOrName) => {
    const matches = (await allOrganizations(db)).filter(({ id, name }) =>
      [id, name].includes(idOrName),
    );
    if (matches.length !== 1) {
      throw new Error(
        `${matches.length} organizations match "${idOrName}". Give an id from "list".`,
      );
    }
    await write({ orgId: matches[0].id }, (change) => setSuspended(change, suspended));
    console.log(`${matches[0].name} is ${suspended ? "suspended" : "active"}.`);
  };

const COMMANDS = {
  async list({ db }) {
    for (const { id, name, suspended } of await allOrganizations(db)) {
      const admins = await db.users.find({ orgId: id, role: "admin", active: true });
      const emails = admins.map(({ email }) => email).join(", ");
      console.log([id, suspended ? "suspended" : "active", name, emails].join("\t"));
    }
  },

  suspend: suspension(true),
  resume: suspension(false),

  async "new-code"({ db, write }, email) {
    const admin = await db.users.first({ email: email.toLowerCase(), role: "admin", active: true });
    if (!admin) throw new Error(`${email} is not an active admin.`);
    const { code } = await write(admin, (change) => issueCode(change, admin.id));
    console.log(describeCode(admin.email, code));
  },

  async "end-sessions"({ db, write }) {
    for (const { id } of await allOrganizations(db)) {
      await write({ orgId: id }, (change) => endSessions(change, {}));
    }
    console.log("Everyone is signed out.");
  },
};

await runCommand(async () => {
  const [name, ...operands] = process.argv.slice(2);
  const command = Object.hasOwn(COMMANDS, name) && COMMANDS[name];
  if (!command || operands.length !== command.length - 1) throw new Error(USAGE);
  await withStore((store) => command({ db: store.db, write: createWriter(store) }, ...operands));
});
