import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import useRuntime from '../../../hooks/useRuntime';
import useToast from '../../../hooks/useToast';
import { signInHref } from '../../account/utils/signInLinks';
import { detailPathOf } from '../../alarms/utils/alarmLists';
import useConnections from '../../connections/hooks/useConnections';
import useTappedPush from '../hooks/useTappedPush';

function pathOf({ alarmId, connectionId }) {
    return alarmId ? detailPathOf({ connectionId, id: alarmId }) : `/alarm-list/${connectionId}`;
}

/** Opens what a tapped push is about. Alarm Detail itself waits for an event that the phone has not seen. */
export default function PushOpener() {
    const { t } = useTranslation('push');
    const router = useRouter();
    const pathname = usePathname();
    const showToast = useToast();
    const { account, connections, kiosk, pushes } = useRuntime();
    const tapped = useTappedPush();
    // The launch's own redirect would replace a screen that was opened before it.
    const isLaunching = useConnections().length > 0 && pathname === '/';

    function turnAway(title) {
        pushes.forgetTap();
        showToast({ title });
    }

    const open = useEffectEvent(() => {
        const path = pathOf(tapped);
        if (!connections.get(tapped.connectionId)) {
            turnAway(t('connectionGone'));
        } else if (!kiosk.allows(path)) {
            turnAway(t('kiosk:unlockToOpenAlarm'));
        } else if (account.session || !kiosk.allows('/sign-in')) {
            router.navigate(path);
        } else {
            router.navigate(signInHref(path));
        }
    });

    useEffect(() => {
        if (tapped && !isLaunching) {
            open();
        }
    }, [isLaunching, tapped]);

    useEffect(() => {
        if (tapped && [pathOf(tapped), '/sign-in'].includes(pathname)) {
            pushes.forgetTap();
        }
    }, [pathname, pushes, tapped]);

    return null;
}
