/** Lets callers who ask for a key while it is being fetched share that one download. */
export function oncePerKey(download) {
  const running = new Map();
  return (key, source) => {
    if (!running.has(key)) {
      running.set(
        key,
        download(key, source).finally(() => running.delete(key)),
      );
    }
    return running.get(key);
  };
}
