import { useTranslation } from 'react-i18next';
import useRuntime from '../../../hooks/useRuntime';
import useToast from '../../../hooks/useToast';

/** Returns a function that changes settings, and says so if they could not be stored. */
export default function useChangeSettings() {
    const { t } = useTranslation('settings');
    const { settings } = useRuntime();
    const showToast = useToast();
    return (changes) =>
        settings
            .change(changes)
            .catch(() => showToast({ tone: 'error', title: t('notChanged'), message: t('errors:storageFailed') }));
}
