import { useRouter } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Banner from '../../../components/Banner';
import SettingsRow from '../../../components/SettingsRow';
import Sheet from '../../../components/Sheet';
import useRuntime from '../../../hooks/useRuntime';
import useSetting from '../../../hooks/useSetting';
import useConnection from '../../connections/hooks/useConnection';
import SettingsSection from '../../settings/components/SettingsSection';
import SwitchRow from '../../settings/components/SwitchRow';
import CurrentPinEntry from './CurrentPinEntry';
import NewPinSheet from './NewPinSheet';

const HOME_ADVICE = Platform.select({ ios: 'home.guidedAccess', default: 'home.screenPinning' });

export default function KioskSection() {
    const { t } = useTranslation('kiosk');
    const router = useRouter();
    const { kiosk } = useRuntime();
    const { hasPin } = useStore(kiosk.store);
    const lastUsed = useConnection(useSetting('lastConnectionId'));
    const [task, setTask] = useState(null);
    const handleClose = () => setTask(null);

    async function handleRemove() {
        await kiosk.removePin();
        handleClose();
    }

    return (
        <View style={styles.section}>
            <SettingsSection title={t('section')}>
                <SwitchRow
                    icon={LockKeyhole}
                    title={t('lock.title')}
                    hint={t('lock.hint')}
                    value={hasPin}
                    onChange={(isOn) => setTask(isOn ? 'set' : 'remove')}
                />
                {hasPin && <SettingsRow icon={KeyRound} title={t('change')} onPress={() => setTask('change')} />}
                {hasPin && lastUsed && (
                    <SettingsRow
                        icon={LayoutDashboard}
                        title={t('lockNow.title')}
                        hint={t('lockNow.hint', { name: lastUsed.name })}
                        onPress={() => router.navigate(`/runner/${lastUsed.id}`)}
                    />
                )}
            </SettingsSection>
            {hasPin && <Banner message={t(HOME_ADVICE)} />}
            {(task === 'set' || task === 'change') && (
                <NewPinSheet isChange={task === 'change'} onClose={handleClose} />
            )}
            {task === 'remove' && (
                <Sheet title={t('remove.title')} onClose={handleClose}>
                    <CurrentPinEntry submitLabel={t('remove.confirm')} onAccepted={handleRemove} />
                </Sheet>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: 10 },
});
