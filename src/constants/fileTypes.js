const MIME_TYPES = {
  csv: "text/csv",
  zip: "application/zip",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};

/** The type of one of our own exports. */
export const mimeTypeOf = (fileName) => MIME_TYPES[fileName.split(".").at(-1)];
