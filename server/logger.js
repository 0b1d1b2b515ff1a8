import pino from "pino";

export function createLogger(level, destination) {
  const serializers = {
    // A query can hold a signed file link.
    req: ({ method, url, ip }) => ({ method, path: url.split("?")[0], ip }),
    // A database error's other fields can quote a whole row, or the connection's password.
    err: ({ name, code, message, stack }) => ({ name, code, message, stack }),
  };
  return pino({ level, serializers }, destination);
}
