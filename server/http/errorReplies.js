import { LIMITS } from "../../src/constants/limits.js";
import { emailTaken, idTaken, Refusal, tooLarge } from "../errors.js";
import { duplicateField, isOutage } from "../store/connection.js";

const FIELDS_REPORTED = 20;

function fromValidation({ validation, validationContext }) {
  const problems = validation
    .slice(0, FIELDS_REPORTED)
    .map(({ instancePath, message }) => [
      instancePath.slice(1).replaceAll("/", ".") || validationContext,
      message,
    ]);
  const message = problems.map((problem) => problem.join(": ")).join("; ");
  return new Refusal(400, "invalid", message, { fields: Object.fromEntries(problems) });
}

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (error.validation) return fromValidation(error);
  if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE") return tooLarge("A request", LIMITS.jsonBytes);
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(error.statusCode, "invalid", error.message);
  }
  const duplicate = duplicateField(error);
  if (duplicate) return duplicate === "email" ? emailTaken() : idTaken();
  if (isOutage(error)) return new Refusal(503, "unavailable", "The database is not answering");
  if (error.syscall) return new Refusal(503, "unavailable", "The server cannot reach its files");
  return new Refusal(500, "server_error", "The server failed. Nothing was saved");
}

export function replyWithError(error, request, reply) {
  const { status, code, message, details } = refusalFor(error);
  if (status >= 500) request.log.error({ err: error }, "Request failed");
  if (details.retryAfter) reply.header("retry-after", details.retryAfter);
  reply.headers({ ...error.headers, "cache-control": "no-store" }).type("application/json");
  return reply.status(status).send({ code, message, ...details });
}
