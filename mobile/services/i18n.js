import 'intl-pluralrules';
import { createInstance } from 'i18next';
import de from '../locales/de';
import en from '../locales/en';

const CATALOGUES = { en, de };
const FALLBACK_LANGUAGE = 'en';

export const LANGUAGES = Object.keys(CATALOGUES);

/**
 * The locale for a language setting, where null follows the phone. It keeps the phone's region, such as de-CH or
 * en-GB, so `i18n.language` also says how to write numbers and dates.
 */
export function localeFor(language, phoneLocales) {
    const wanted = language ? [language] : LANGUAGES;
    const match = phoneLocales.find(({ languageCode }) => wanted.includes(languageCode));
    return match?.languageTag ?? language ?? FALLBACK_LANGUAGE;
}

export function createI18n(locale) {
    const i18n = createInstance();
    i18n.init({
        resources: CATALOGUES,
        lng: locale,
        fallbackLng: FALLBACK_LANGUAGE,
        defaultNS: 'common',
        initAsync: false,
        // React never reads text as markup.
        interpolation: { escapeValue: false },
    });
    return i18n;
}
