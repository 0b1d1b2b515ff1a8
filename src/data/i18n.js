import { createInstance } from "i18next";
import en from "../locales/en.json";
import es from "../locales/es.json";

export function createI18n() {
  const i18n = createInstance({
    resources: { en: { translation: en }, es: { translation: es } },
    lng: "en",
    fallbackLng: "en",
    initAsync: false,
    // React shows every value as text.
    interpolation: { escapeValue: false },
  });
  i18n.init();
  return i18n;
}
