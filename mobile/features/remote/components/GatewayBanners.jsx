import { useRouter } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import useLinkStatus from '../../connections/hooks/useLinkStatus';
import useIsLocked from '../../kiosk/hooks/useIsLocked';
import { blockingErrorOf, lostDevicesOf } from '../utils/gatewayStatus';
import GatewayProblem from './GatewayProblem';
import WrongHostBanner from './WrongHostBanner';

/** What is wrong with a remote link, or behind it. A locked panel gets the news without the ways out of the Runner. */
export default function GatewayBanners({ connectionId, reconnectAction, style }) {
    const { t } = useTranslation('remote');
    const router = useRouter();
    const status = useLinkStatus(connectionId);
    const isLocked = useIsLocked();
    const { warning, readOnlyReason } = status;
    const isOnline = status.state === 'online';
    const error = blockingErrorOf(status);
    const lostDevices = lostDevicesOf(status);

    function opens(pathname, actionLabel) {
        return !isLocked && { actionLabel, onAction: () => router.push({ pathname, params: { connectionId } }) };
    }

    const actionByCode = {
        signedOut: isLocked && { onAction: undefined },
        fingerprintMismatch: opens('/connection-editor', t('connections:actions.edit')),
    };

    return (
        <>
            {error && <GatewayProblem error={error} style={style} {...(actionByCode[error.code] ?? reconnectAction)} />}
            {isOnline && warning && <WrongHostBanner style={style} />}
            {isOnline && readOnlyReason?.code === 'projectChanged' && (
                <Banner
                    tone="warning"
                    icon={FileDown}
                    message={t('errors:projectChanged')}
                    style={style}
                    {...opens('/project-import', t('projects:title'))}
                />
            )}
            {Boolean(lostDevices) && (
                <Banner tone="warning" icon={Unplug} message={t('lostDevices', { names: lostDevices })} style={style} />
            )}
        </>
    );
}
