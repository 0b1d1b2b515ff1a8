import { invalid, Refusal } from "../errors.js";
import { isOutage } from "../store/connection.js";

const isOurs = (error) => error instanceof Refusal || error.statusCode || error.syscall;

/** Hands each file of a multipart request to `take` in turn, and gives the results. */
export async function takeUploads(request, { files, maxBytes }, take) {
  // One byte over, so that our own limit speaks first and names the size.
  const limits = { files, parts: files + 10, fileSize: maxBytes + 1 };
  const results = [];
  try {
    for await (const part of request.files({ limits })) results.push(await take(part, results));
  } catch (error) {
    // A sender hears no reply until all its bytes are taken, so the rest is read and dropped.
    request.raw.unpipe().resume();
    if (error.code === "FST_FILES_LIMIT") {
      throw new Refusal(413, "too_many_files", `Send at most ${files} at once`, { limit: files });
    }
    if (isOurs(error) || (isOutage(error) && !request.raw.aborted)) throw error;
    // The multipart parser throws plain errors for a body that is cut short or malformed.
    request.log.warn({ err: error }, "Unreadable upload");
    throw invalid("file", "Did not arrive whole", "damaged_file");
  }
  if (results.length === 0) throw invalid("file", "Is missing");
  return results;
}
