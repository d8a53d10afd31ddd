import { useLocales } from 'expo-localization';
import { useLayoutEffect, useState } from 'react';
import { createI18n, localeFor } from '../services/i18n';

/** An i18next instance that speaks `language`, or follows the phone while that is null. */
export default function useI18n(language) {
    const locale = localeFor(language, useLocales());
    const [i18n] = useState(() => createI18n(locale));

    useLayoutEffect(() => {
        i18n.changeLanguage(locale);
    }, [i18n, locale]);

    return i18n;
}
