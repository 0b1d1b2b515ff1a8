import { escpos } from "./escpos.js";
import { tspl } from "./tspl.js";
import { zpl } from "./zpl.js";

/**
 * Each printer language has:
 * - `encode({bitmap, copies, settings})`: the job as batches of bytes, each to be confirmed in turn;
 * - `statusQuery` and `readStatus(bytes)`: null until the reply is whole, then `{cause}`, with a
 *   null cause for a healthy printer;
 * - optionally `faultQuery`, for a printer that ignores `statusQuery`;
 * - optionally `identityQuery` and `readIdentity(bytes)`.
 */
export const LANGUAGES = { zpl, tspl, escpos };
