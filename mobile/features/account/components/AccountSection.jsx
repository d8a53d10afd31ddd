import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Server from 'lucide-react-native/icons/server';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import Dialog from '../../../components/Dialog';
import SettingsRow from '../../../components/SettingsRow';
import useAction from '../../../hooks/useAction';
import useErrorText from '../../../hooks/useErrorText';
import useRuntime from '../../../hooks/useRuntime';
import SettingsSection from '../../settings/components/SettingsSection';
import useAccount from '../hooks/useAccount';
import useOpenSignIn from '../hooks/useOpenSignIn';
import { serverName } from '../utils/serverAddress';

export default function AccountSection() {
    const { t } = useTranslation('account');
    const { session } = useAccount();
    const openSignIn = useOpenSignIn();

    if (!session) {
        return (
            <SettingsSection title={t('title')}>
                <SettingsRow icon={LogIn} title={t('signIn.title')} hint={t('signIn.rowHint')} onPress={openSignIn} />
            </SettingsSection>
        );
    }
    return (
        <SettingsSection title={t('title')}>
            <SettingsRow icon={UserRound} title={session.person.name} hint={session.person.email} />
            <SettingsRow
                icon={Server}
                title={t('server.title')}
                hint={serverName(session.serverUrl)}
                onPress={openSignIn}
            />
            <SignOutRow />
        </SettingsSection>
    );
}

function SignOutRow() {
    const { t } = useTranslation('account');
    const errorText = useErrorText();
    const { account } = useRuntime();
    const [isAsking, setIsAsking] = useState(false);
    const signOut = useAction(() => account.signOut());
    return (
        <>
            <SettingsRow icon={LogOut} title={t('signOut.button')} onPress={() => setIsAsking(true)} />
            <Dialog
                visible={isAsking}
                title={t('signOut.question')}
                message={t('signOut.message')}
                confirmLabel={t('signOut.button')}
                isDestructive
                isBusy={signOut.isBusy}
                onConfirm={signOut.run}
                onCancel={() => setIsAsking(false)}
            >
                {signOut.error && <Banner tone="error" message={errorText(signOut.error)} />}
            </Dialog>
        </>
    );
}
