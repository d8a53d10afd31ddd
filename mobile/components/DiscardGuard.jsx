import { useNavigation } from 'expo-router';
import { usePreventRemove, useRoute } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from './Dialog';

/** Asks before a screen with unsaved input closes, whether by its own button, the system's back or a swipe. */
export default function DiscardGuard({ hasUnsavedInput }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const route = useRoute();
    const [heldAction, setHeldAction] = useState(null);

    usePreventRemove(hasUnsavedInput, ({ data }) => {
        setHeldAction(data.action);
        // An alarm may have been opened on top, and would hide the question.
        if (!navigation.isFocused()) {
            navigation.popTo(route.name, route.params);
        }
    });

    function handleDiscard() {
        setHeldAction(null);
        navigation.dispatch(heldAction);
    }

    return (
        <Dialog
            visible={heldAction !== null}
            title={t('discard.title')}
            message={t('discard.message')}
            confirmLabel={t('discard.confirm')}
            cancelLabel={t('discard.cancel')}
            isDestructive
            onConfirm={handleDiscard}
            onCancel={() => setHeldAction(null)}
        />
    );
}
