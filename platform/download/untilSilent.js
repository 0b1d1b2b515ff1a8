const SILENCE_MS = 15_000;

/**
 * Runs `transfer({signal, heard})`, and aborts it once `heard` has not been called for 15 s. There
 * is no limit on the whole, so a large file on slow Wi-Fi still arrives.
 */
export async function untilSilent(transfer) {
  const controller = new AbortController();
  let timer;
  function heard() {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), SILENCE_MS);
  }

  heard();
  try {
    return await transfer({ signal: controller.signal, heard });
  } finally {
    clearTimeout(timer);
  }
}
