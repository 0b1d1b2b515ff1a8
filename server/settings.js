import { resolve } from "node:path";
import { z } from "zod";

const DATABASE_HINT =
  "must be PostgreSQL's address, such as postgres://user:password@host/ninthpan";
const PORT_HINT = "must be a number from 0 to 65535";
const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"];

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: "must list the proxies' addresses or ranges, such as 127.0.0.1,10.0.0.0/8",
});

const environmentSchema = z.object({
  DATABASE_URL: z.string(DATABASE_HINT).regex(/^postgres(ql)?:\/\//, DATABASE_HINT),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number(PORT_HINT).int(PORT_HINT).min(0).max(65535).default(3000),
  FILES_DIR: z.string().default("files"),
  TRUSTED_PROXIES: z
    .string()
    .transform((text) => text.split(",").map((address) => address.trim()))
    .pipe(z.array(proxyAddress))
    .optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`).default("info"),
});

export function readSettings(environment) {
  const filled = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(filled);
  if (error) {
    throw new Error(error.issues.map(({ path, message }) => `${path[0]} ${message}`).join("\n"));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    filesDir: resolve(data.FILES_DIR),
    trustedProxies: data.TRUSTED_PROXIES,
    logLevel: data.LOG_LEVEL,
  };
}
