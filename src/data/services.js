/*
 * The interfaces that an entry point hands to the app. `platform/` implements them.
 *
 * http           request({ method, path, params, body, files, token, patient, signal, onProgress })
 *                gives the reply's JSON or throws an ApiError; urlOf(path, params)
 * noticeChannel  register({ token, locationId, deviceId }) gives a function that ends it;
 *                onNotice(callback) calls back with the lists that changed, or none if unknown
 * labelPrinter   send({ bitmap, copies, settings }) gives { outcome } of "accepted", "unconfirmed"
 *                or "failed" with `cause` and `mayHavePrinted`; check(settings); needsAddress
 * alarm          setRinging(on), scheduleAlerts(alerts), prepare(options), unlock(), onWarning(cb)
 * storage        getMany(keys), setMany(pairs), removeMany(keys), keys(), all on texts;
 *                where tabs share it, onWrittenElsewhere(callback) calls back with their keys
 * secrets        get(key), set(key, text), remove(key)
 * fileCache      has(key), download(key, source), uri(key), base64(key), keys(), remove(keys)
 * pickers        pickMedia(options), pickDocuments(options), canUseCamera
 * sharing        saveDownload(source), printHtml(html)
 * device         newId(), randomBytes(n), language(), keepAwake(on), announcesSleep,
 *                onWake(cb), onSleep(cb), onNetworkChange(cb)
 * views          the components DatePicker, Photo, VideoPlayer and PdfPages
 */

/** The server's refusal, with its `code` and details. The code is "offline" if it did not answer. */
export class ApiError extends Error {
  constructor({ message, ...details }, status = 0) {
    super(message ?? details.code);
    Object.assign(this, details, { status });
  }

  /** Whether the same request could succeed later. */
  get isTemporary() {
    return [0, 408, 429].includes(this.status) || this.status >= 500;
  }
}
