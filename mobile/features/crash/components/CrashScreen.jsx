import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import IconWell from '../../../components/IconWell';
import Page from '../../../components/Page';
import { COLORS } from '../../../constants/colors';
import useRuntime from '../../../hooks/useRuntime';
import OwedReleasesBanner from '../../connections/components/OwedReleasesBanner';
import useConnections from '../../connections/hooks/useConnections';
import UnlockSheet from '../../kiosk/components/UnlockSheet';
import useIsLocked from '../../kiosk/hooks/useIsLocked';
import useLockedBackButton from '../../kiosk/hooks/useLockedBackButton';
import SettingsSection from '../../settings/components/SettingsSection';
import useChangeSettings from '../../settings/hooks/useChangeSettings';
import useCrashReport from '../hooks/useCrashReport';
import CrashReportRow from './CrashReportRow';

/** Takes the place of every screen after one failed to render. The links and their alarms run on behind it. */
export default function CrashScreen({ error, onRetry }) {
    const { t } = useTranslation('crash');
    const { crashes, annunciator } = useRuntime();
    const changeSettings = useChangeSettings();
    const connections = useConnections();
    const { report } = useCrashReport();
    const { news, isSounding } = useStore(annunciator.store);
    const isLocked = useIsLocked();
    const [isUnlocking, setIsUnlocking] = useState(false);

    useEffect(() => crashes.handleCaught(error), [crashes, error]);
    useLockedBackButton(onRetry);

    // A launch opens the last Runner, which may be the very screen that fails.
    async function handleShowConnections() {
        await changeSettings({ lastConnectionId: null });
        onRetry();
    }

    const actions = (
        <>
            <Button label={t('reopen')} onPress={onRetry} />
            {isLocked ? (
                <Button label={t('kiosk:unlockPanel')} variant="secondary" onPress={() => setIsUnlocking(true)} />
            ) : (
                <Button label={t('showConnections')} variant="secondary" onPress={handleShowConnections} />
            )}
        </>
    );

    return (
        <Page footer={actions}>
            <View style={styles.news}>
                <IconWell icon={TriangleAlert} color={COLORS.warning} size={72} />
                <AppText role="heading" preset="cardTitle" style={styles.text}>
                    {t('title')}
                </AppText>
                <AppText color={COLORS.secondary} style={styles.text}>
                    {t('message')}
                </AppText>
            </View>
            {connections.map(({ id }) => (
                <OwedReleasesBanner key={id} connectionId={id} />
            ))}
            {isSounding && (
                <Banner
                    tone="error"
                    title={t('alarms:banner.critical')}
                    message={news[0].text}
                    actionLabel={t('alarms:banner.silence')}
                    onAction={() => annunciator.dismiss(news)}
                />
            )}
            {report && !isLocked && (
                <SettingsSection>
                    <CrashReportRow report={report} />
                </SettingsSection>
            )}
            {isUnlocking && isLocked && <UnlockSheet onClose={() => setIsUnlocking(false)} />}
        </Page>
    );
}

const styles = StyleSheet.create({
    news: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
    text: { maxWidth: 360, textAlign: 'center' },
});
