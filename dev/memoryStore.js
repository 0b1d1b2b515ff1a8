import pLimit from "p-limit";
import { TABLE_KEYS } from "../server/store/tables.js";
import { pick } from "../src/utils/collections.js";
import { compareKeys } from "../src/utils/text.js";

const OPERATORS = {
  is: (value, wanted) => value === wanted,
  not: (value, unwanted) => value !== unwanted,
  in: (value, values) => values.includes(value),
  gt: (value, bound) => value !== null && value > bound,
  gte: (value, bound) => value !== null && value >= bound,
  lt: (value, bound) => value !== null && value < bound,
  startsWith: (value, text) => value.startsWith(text),
  includes: (value, text) => value.includes(text),
  overlaps: (values, others) => values.some((value) => others.includes(value)),
};

const matching = (where) => (row) =>
  Object.entries(where).every(([field, wanted]) => {
    const tests = wanted !== null && typeof wanted === "object" ? wanted : { is: wanted };
    return Object.entries(tests).every(([name, operand]) => OPERATORS[name](row[field], operand));
  });

const compareLists = (a, b) => a.map((value, at) => compareKeys(value, b[at])).find(Boolean) ?? 0;

/** `rowsNow()` lists the table. `save(key, row)` stores a row, or removes it when given null. */
function memoryTable(keyFields, rowsNow, save) {
  const keyOf = (row) => keyFields.map((field) => row[field]).join(" ");
  const select = (where) => [...rowsNow().values()].filter(Boolean).filter(matching(where));
  const put = async (rows) =>
    rows.forEach((row) => save(keyOf(row), JSON.parse(JSON.stringify(row))));

  async function find(where, { fields, orderBy = [], descending, after, limit } = {}) {
    const compare = (a, b) => compareLists(a, b) * (descending ? -1 : 1);
    const placeOf = (row) => orderBy.map((field) => row[field]);
    return select(where)
      .filter((row) => !after || compare(placeOf(row), after) > 0)
      .sort((a, b) => compare(placeOf(a), placeOf(b)))
      .slice(0, limit)
      .map((row) => structuredClone(fields ? pick(row, fields) : row));
  }
  const first = async (where, options) => (await find(where, { ...options, limit: 1 }))[0];

  return {
    find,
    first,
    put,
    get: (id) => first({ id }),
    sum: async (field, where) => select(where).reduce((total, row) => total + row[field], 0),
    update: (where, values) => put(select(where).map((row) => ({ ...row, ...values }))),
    remove: async (where) => select(where).forEach((row) => save(keyOf(row), null)),
    async insert(rows) {
      const existing = rowsNow();
      if (rows.some((row) => existing.get(keyOf(row)))) throw new Error("Duplicate key");
      await put(rows);
    },
  };
}

const byTable = (make) =>
  Object.fromEntries(Object.keys(TABLE_KEYS).map((name) => [name, make(name)]));

function bind(rowsNow, save, publish) {
  const tables = byTable((name) =>
    memoryTable(
      TABLE_KEYS[name],
      () => rowsNow(name),
      (key, row) => save(name, key, row),
    ),
  );
  return {
    ...tables,
    publish,
    async nextRevision(id, revisionTag) {
      const revision = (await tables.organizations.get(id)).revision + 1;
      await tables.organizations.update({ id }, { revision, revisionTag });
      return revision;
    },
    async tally(id, amount, expiresAt) {
      const old = rowsNow("tallies").get(id);
      const live = old?.expiresAt > Date.now() ? old : { id, count: 0, expiresAt };
      const tally = { ...live, count: live.count + amount };
      save("tallies", id, tally);
      return tally;
    },
  };
}

/** The store of `server/store/tables.js` in memory. Transactions run one at a time. */
export function createMemoryStore() {
  const committed = byTable(() => new Map());
  const commit = (name, key, row) =>
    row ? committed[name].set(key, row) : committed[name].delete(key);
  const listeners = new Set();
  const inTurn = pLimit(1);

  async function run(work) {
    const pending = byTable(() => new Map());
    const messages = [];
    const rowsNow = (name) =>
      pending[name].size > 0 ? new Map([...committed[name], ...pending[name]]) : committed[name];
    const stage = (name, key, row) => pending[name].set(key, row);

    const result = await work(bind(rowsNow, stage, (message) => messages.push(message)));
    byTable((name) => pending[name].forEach((row, key) => commit(name, key, row)));
    messages.forEach((message) => listeners.forEach((listener) => listener(message)));
    return result;
  }
  const transaction = (work) => inTurn(run, work);

  return {
    db: bind((name) => committed[name], commit),
    transaction,
    snapshot: transaction,
    async subscribe(listener) {
      listeners.add(listener);
      return async () => listeners.delete(listener);
    },
    ping: async () => true,
    close: async () => listeners.clear(),
  };
}
