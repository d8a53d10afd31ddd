import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import useConnections from '../../connections/hooks/useConnections';
import useIsLocked from '../../kiosk/hooks/useIsLocked';
import useTappedPush from '../../push/hooks/useTappedPush';
import useAccount from '../hooks/useAccount';
import useOpenSignIn from '../hooks/useOpenSignIn';
import { mayBeCoveredBySignIn } from '../utils/mayBeCoveredBySignIn';

/** Returns to Sign-in once after a 401. At a direct connection or a locked panel, it waits until the person has left. */
export default function SignInPrompt() {
    return useAccount().wasEndedByServer && <PromptOnce />;
}

function PromptOnce() {
    const pathname = usePathname();
    const params = useGlobalSearchParams();
    const connections = useConnections();
    const isLocked = useIsLocked();
    // Its screen opens first, so that the sign-in comes back to it.
    const tappedPush = useTappedPush();
    const openSignIn = useEffectEvent(useOpenSignIn());
    const hasPrompted = useRef(false);
    const isFree = !isLocked && !tappedPush && mayBeCoveredBySignIn({ pathname, params }, connections);
    const isAtSignIn = pathname === '/sign-in';

    useEffect(() => {
        if (isFree && !isAtSignIn && !hasPrompted.current) {
            openSignIn();
        }
        hasPrompted.current ||= isFree;
    }, [isAtSignIn, isFree]);

    return null;
}
