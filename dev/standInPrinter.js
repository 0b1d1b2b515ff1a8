import { createStore } from "zustand/vanilla";
import { PRINTER_TIMEOUT_MS } from "../src/domain/labels/stock.js";

const CAUSE_BY_MODE = { refuse: "unreachable", paperOut: "paperOut", timeout: "silent" };

/** A LabelPrinter that keeps accepted jobs in `store`, oldest first, and fails as `mode` says. */
export function createStandInPrinter() {
  const store = createStore(() => ({ mode: "accept", jobs: [] }));

  async function check() {
    const { mode } = store.getState();
    if (mode === "accept") return { outcome: "ready", model: "Stand-in printer" };
    if (mode === "timeout") await new Promise((resolve) => setTimeout(resolve, PRINTER_TIMEOUT_MS));
    return { outcome: "failed", cause: CAUSE_BY_MODE[mode], mayHavePrinted: false };
  }

  async function send(job) {
    const status = await check();
    if (status.outcome === "failed") return status;
    store.setState(({ jobs }) => ({ jobs: [...jobs, job] }));
    return { outcome: "accepted" };
  }

  return { needsAddress: true, send, check, store };
}
