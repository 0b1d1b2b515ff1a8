// Each language is named in itself, so that anyone can find their own.
export const LANGUAGE_NAMES = { en: "English", es: "Español" };

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);
