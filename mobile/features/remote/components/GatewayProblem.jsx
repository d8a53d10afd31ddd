import LogIn from 'lucide-react-native/icons/log-in';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import useErrorText from '../../../hooks/useErrorText';
import useOpenSignIn from '../../account/hooks/useOpenSignIn';

/** Why a gateway cannot be used, with the way out. `plainTitle` heads an error that has no title of its own. */
export default function GatewayProblem({ error, plainTitle, ...bannerProps }) {
    const { t } = useTranslation('remote');
    const sentence = useErrorText()(error);
    const openSignIn = useOpenSignIn();
    const propsByCode = {
        signedOut: { icon: LogIn, actionLabel: t('account:signIn.title'), onAction: openSignIn },
        fingerprintMismatch: { icon: ShieldAlert, title: t('mismatch') },
        relayNeedsPro: { title: sentence, message: t('needsProHint') },
    };
    return <Banner tone="error" title={plainTitle} message={sentence} {...propsByCode[error.code]} {...bannerProps} />;
}
