import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Page from '../../../components/Page';
import SettingsRow from '../../../components/SettingsRow';
import SubPageHeader from '../../../components/SubPageHeader';
import { COLORS } from '../../../constants/colors';
import useGoBack from '../../../hooks/useGoBack';
import useSetting from '../../../hooks/useSetting';
import KioskSection from '../../kiosk/components/KioskSection';
import useChangeSettings from '../hooks/useChangeSettings';
import PollIntervalSheet from './PollIntervalSheet';
import SettingsSection from './SettingsSection';
import SwitchRow from './SwitchRow';

export default function PanelSettingsScreen() {
    const { t } = useTranslation('settings');
    const goBack = useGoBack('/settings');
    const changeSettings = useChangeSettings();
    const keepAwake = useSetting('keepAwake');
    const pollMs = useSetting('pollMs');
    const autoReconnect = useSetting('autoReconnect');
    const [isChoosingInterval, setIsChoosingInterval] = useState(false);

    return (
        <Page header={<SubPageHeader title={t('panel.title')} onBack={goBack} />}>
            <KioskSection />
            <SettingsSection title={t('panel.display')}>
                <SwitchRow
                    icon={Sun}
                    title={t('keepAwake.title')}
                    hint={t('keepAwake.hint')}
                    value={keepAwake}
                    onChange={(isOn) => changeSettings({ keepAwake: isOn })}
                />
            </SettingsSection>
            <SettingsSection title={t('common:tabs.connections')}>
                <SettingsRow icon={Timer} title={t('poll.title')} onPress={() => setIsChoosingInterval(true)}>
                    <AppText color={COLORS.secondary}>{t('poll.amount', { pollMs })}</AppText>
                </SettingsRow>
                <SwitchRow
                    icon={RefreshCw}
                    title={t('autoReconnect.title')}
                    hint={t('autoReconnect.hint')}
                    value={autoReconnect}
                    onChange={(isOn) => changeSettings({ autoReconnect: isOn })}
                />
            </SettingsSection>
            {isChoosingInterval && <PollIntervalSheet pollMs={pollMs} onClose={() => setIsChoosingInterval(false)} />}
        </Page>
    );
}
