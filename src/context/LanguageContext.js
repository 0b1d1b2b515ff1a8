import { createContext, useMemo, useSyncExternalStore } from "react";

/** Holds `{i18n, language}`. One subscription serves every component, which keeps long lists quick. */
export const LanguageContext = createContext(null);

export function LanguageProvider({ i18n, children }) {
  function subscribe(onChange) {
    i18n.on("languageChanged", onChange);
    return () => i18n.off("languageChanged", onChange);
  }
  const language = useSyncExternalStore(subscribe, () => i18n.language);
  const value = useMemo(() => ({ i18n, language }), [i18n, language]);
  return <LanguageContext value={value}>{children}</LanguageContext>;
}
