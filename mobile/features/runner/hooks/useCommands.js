import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useErrorText from '../../../hooks/useErrorText';
import useToast from '../../../hooks/useToast';
import { nameOf } from '../elements/elementState';

const TONES = { notConfirmed: 'error', refused: 'warning' };

/**
 * Sends commands and reports how they end. `pending` lists the elements that wait for an outcome, and
 * `onFailure` runs before a failure is shown.
 */
export default function useCommands({ link, index, onFailure }) {
    const { t } = useTranslation('runner');
    const showToast = useToast();
    const errorText = useErrorText();
    const [pending, setPending] = useState([]);

    useFocusEffect(useCallback(() => () => link.releaseAll(), [link]));

    const reportFailure = useCallback(
        (element, { outcome, error }) => {
            const name = nameOf(element, index.tags.get(element.tagId));
            onFailure();
            notificationAsync(NotificationFeedbackType.Error);
            showToast({
                tone: TONES[outcome],
                title: t(`outcome.${outcome}`),
                message: t('outcome.because', { name, reason: errorText(error) }),
            });
        },
        [errorText, index, onFailure, showToast, t],
    );

    const send = useCallback(
        async (element, value) => {
            const command = { element };
            impactAsync(ImpactFeedbackStyle.Medium);
            setPending((commands) => [...commands, command]);
            const result = await (element.kind === 'pushButton'
                ? link.press(element.id)
                : link.write(element.tagId, value));
            setPending((commands) => commands.filter((other) => other !== command));
            if (result.outcome === 'confirmed') {
                notificationAsync(NotificationFeedbackType.Success);
            } else {
                reportFailure(element, result);
            }
        },
        [link, reportFailure],
    );

    return { pending: pending.map(({ element }) => element), send, reportFailure };
}
