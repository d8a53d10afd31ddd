import { useFocusEffect, useRouter } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import Server from 'lucide-react-native/icons/server';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Page from '../../../components/Page';
import SettingsRow from '../../../components/SettingsRow';
import SubPageHeader from '../../../components/SubPageHeader';
import { COLORS } from '../../../constants/colors';
import useAction from '../../../hooks/useAction';
import useErrorText from '../../../hooks/useErrorText';
import useRuntime from '../../../hooks/useRuntime';
import useAccount from '../hooks/useAccount';
import { serverName } from '../utils/serverAddress';
import { destinationOf } from '../utils/signInLinks';
import RemoteDrawing from './RemoteDrawing';
import ServerForm from './ServerForm';

/** `next` is the screen that wanted the sign-in, if any. */
export default function SignInScreen({ next }) {
    const router = useRouter();
    const { signIn } = useRuntime();
    const { serverUrl, session } = useAccount();
    const destination = useStore(signIn.store, (state) => state.destination);
    const [isChangingServer, setIsChangingServer] = useState(false);

    // An old failure must not greet the next visit.
    useEffect(() => () => signIn.reset(), [signIn]);

    useFocusEffect(
        useCallback(() => {
            if (session && destination) {
                signIn.reset();
                router.dismissTo(destination);
            }
        }, [destination, router, session, signIn]),
    );

    if (isChangingServer || !serverUrl) {
        return <ServerForm onClose={() => setIsChangingServer(false)} />;
    }
    return <SignInPage destination={destinationOf(next)} onChangeServer={() => setIsChangingServer(true)} />;
}

function SignInPage({ destination, onChangeServer }) {
    const { t } = useTranslation('account');
    const errorText = useErrorText();
    const router = useRouter();
    const { signIn } = useRuntime();
    const { serverUrl, session, wasEndedByServer } = useAccount();
    const finishing = useStore(signIn.store);
    const beginning = useAction(() => signIn.begin(destination));
    const isBusy = beginning.isBusy || finishing.isFinishing;
    const error = beginning.error ?? finishing.error;

    const footer = (
        <>
            {error && <Banner tone="error" title={t('signIn.failed')} message={errorText(error)} />}
            {wasEndedByServer && !error && <Banner tone="warning" message={t('signIn.ended')} />}
            {session && !isBusy ? (
                <Button
                    label={t('signIn.continueAs', { name: session.person.name })}
                    onPress={() => router.dismissTo(destination)}
                />
            ) : (
                <Button label={t('signIn.button')} icon={LogIn} isBusy={isBusy} onPress={beginning.run} />
            )}
        </>
    );

    return (
        <Page header={<SubPageHeader title={t('signIn.title')} />} footer={footer}>
            <RemoteDrawing />
            <View style={styles.intro}>
                <AppText role="heading" preset="pageTitle">
                    {t('signIn.headline')}
                </AppText>
                <AppText color={COLORS.secondary}>{t('signIn.intro')}</AppText>
            </View>
            <Card style={styles.server}>
                <SettingsRow
                    icon={Server}
                    title={serverName(serverUrl)}
                    hint={t('server.change')}
                    onPress={isBusy ? undefined : onChangeServer}
                />
            </Card>
        </Page>
    );
}

const styles = StyleSheet.create({
    intro: { gap: 6 },
    server: { paddingVertical: 0 },
});
