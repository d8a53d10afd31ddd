import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import useRuntime from '../../../hooks/useRuntime';
import useToast from '../../../hooks/useToast';

/** Makes this the connection that the next launch opens. */
export default function useMarkLastUsed(connectionId) {
    const { t } = useTranslation();
    const { settings } = useRuntime();
    const showToast = useToast();

    useFocusEffect(
        useCallback(() => {
            settings
                .change({ lastConnectionId: connectionId })
                .catch(() => showToast({ tone: 'warning', title: t('errors:storageFailed') }));
        }, [connectionId, settings, showToast, t]),
    );
}
