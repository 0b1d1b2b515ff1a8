import { reportFailure } from "./reportFailure.js";

/** Something that loads once, off the start-up path. Unlike React.lazy, it draws as soon as it is in. */
export function lazyModule(importer) {
  let loading = null;
  const module = {
    current: null,
    async load() {
      if (!module.current) {
        loading ??= importer().finally(() => (loading = null));
        module.current = await loading;
      }
      return module.current;
    },
    preload: () => module.load().catch(reportFailure("load a part of the app")),
  };
  return module;
}
