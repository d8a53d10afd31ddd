import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../utils/errorText';

/** Returns a function from an error to its sentence in the app's language. */
export default function useErrorText() {
    const { t, i18n } = useTranslation();
    return useCallback((error) => errorText(error, t, i18n.language), [t, i18n.language]);
}
