/** A refusal that the API reports as `{code, message, fields?}`, plus any other `details`. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

export function invalid(field, message, code = "invalid") {
  return new Refusal(400, code, `${field}: ${message}`, { fields: { [field]: message } });
}

export const emailTaken = () => invalid("email", "Belongs to another account", "email_taken");

export const idTaken = () => invalid("id", "Is already in use");

export const notFound = () => new Refusal(404, "not_found", "Not found");

export const forbidden = () => new Refusal(403, "forbidden", "You do not have access to this");

export const signedOut = () => new Refusal(401, "signed_out", "Account not found or disabled");

export function tooLarge(what, bytes) {
  const limitMb = Math.round(bytes / 2 ** 20);
  return new Refusal(413, "too_large", `${what} may be at most ${limitMb} MB`, { limitMb });
}
