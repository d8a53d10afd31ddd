import { useNavigation } from 'expo-router';
import { usePreventRemove, useRoute } from 'expo-router/react-navigation';
import { useState } from 'react';
import DiscardDialog from './DiscardDialog';

/** Asks before a screen with unsaved input closes, whether by its own button, the system's back or a swipe. */
export default function DiscardGuard({ hasUnsavedInput }) {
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

    return <DiscardDialog visible={heldAction !== null} onDiscard={handleDiscard} onKeep={() => setHeldAction(null)} />;
}
