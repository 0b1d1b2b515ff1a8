import { sql } from "kysely";

const JSON_FIELDS = new Set(["ingredients", "content", "changes", "items"]);
// Keeps a statement under PostgreSQL's 65,535 parameters, and quick to build.
const ROWS_PER_STATEMENT = 250;

function toColumn(field, value) {
  if (value === null) return null;
  if (JSON_FIELDS.has(field)) return JSON.stringify(value);
  return field.endsWith("At") ? new Date(value) : value;
}

function toColumns(row) {
  return Object.fromEntries(Object.entries(row).map(([key, value]) => [key, toColumn(key, value)]));
}

const literally = (text) => text.replace(/[\\%_]/g, "\\$&");

const OPERATORS = {
  is: (column, value) => (value === null ? sql`${column} is null` : sql`${column} = ${value}`),
  not: (column, value) => sql`${column} is distinct from ${value}`,
  in: (column, values) => sql`${column} = any(${values})`,
  gt: (column, value) => sql`${column} > ${value}`,
  gte: (column, value) => sql`${column} >= ${value}`,
  lt: (column, value) => sql`${column} < ${value}`,
  startsWith: (column, text) => sql`${column} like ${`${literally(text)}%`}`,
  includes: (column, text) => sql`${column} like ${`%${literally(text)}%`}`,
  overlaps: (column, values) => sql`${column} && ${values}`,
};

function condition(where) {
  const parts = Object.entries(where).flatMap(([field, wanted]) => {
    const tests = wanted !== null && typeof wanted === "object" ? wanted : { is: wanted };
    return Object.entries(tests).map(([operator, value]) =>
      OPERATORS[operator](sql.ref(field), toColumn(field, value)),
    );
  });
  return parts.length > 0 ? sql.join(parts, sql` and `) : sql`true`;
}

function beyond(fields, values, descending) {
  const columns = sql.join(fields.map((field) => sql.ref(field)));
  const last = sql.join(fields.map((field, index) => toColumn(field, values[index])));
  return descending ? sql`(${columns}) < (${last})` : sql`(${columns}) > (${last})`;
}

export class PostgresTable {
  constructor(kysely, name, key) {
    Object.assign(this, { kysely, name, key });
  }

  find(where, { fields, orderBy = [], descending = false, after, limit } = {}) {
    let query = this.kysely.selectFrom(this.name).where(condition(where));
    query = fields ? query.select(fields) : query.selectAll();
    if (after) query = query.where(beyond(orderBy, after, descending));
    for (const field of orderBy) query = query.orderBy(field, descending ? "desc" : "asc");
    return (limit ? query.limit(limit) : query).execute();
  }

  async first(where, options) {
    const [row] = await this.find(where, { ...options, limit: 1 });
    return row;
  }

  get(id) {
    return this.first({ id });
  }

  async sum(field, where) {
    const query = this.kysely.selectFrom(this.name).where(condition(where));
    const [{ total }] = await query.select(this.kysely.fn.sum(field).as("total")).execute();
    return Number(total);
  }

  insert(rows) {
    return this.#write(rows, (query) => query);
  }

  put(rows) {
    const incoming = () =>
      Object.fromEntries(
        Object.keys(rows[0]).map((field) => [field, sql.ref(`excluded.${field}`)]),
      );
    return this.#write(rows, (query) =>
      query.onConflict((conflict) => conflict.columns(this.key).doUpdateSet(incoming())),
    );
  }

  async update(where, values) {
    await this.kysely
      .updateTable(this.name)
      .set(toColumns(values))
      .where(condition(where))
      .execute();
  }

  async remove(where) {
    await this.kysely.deleteFrom(this.name).where(condition(where)).execute();
  }

  async #write(rows, finish) {
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
      const values = rows.slice(start, start + ROWS_PER_STATEMENT).map(toColumns);
      await finish(this.kysely.insertInto(this.name).values(values)).execute();
    }
  }
}
