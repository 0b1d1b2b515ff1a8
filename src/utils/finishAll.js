/** Like `Promise.all`, but it fails only once nothing is left running. */
export async function finishAll(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
