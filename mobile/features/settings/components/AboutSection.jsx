import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import SettingsRow from '../../../components/SettingsRow';
import { COLORS } from '../../../constants/colors';
import useServices from '../../../hooks/useServices';
import CrashReportRow from '../../crash/components/CrashReportRow';
import useCrashReport from '../../crash/hooks/useCrashReport';
import SettingsSection from './SettingsSection';

export default function AboutSection() {
    const { t } = useTranslation('settings');
    const { config } = useServices();
    const { report } = useCrashReport();
    return (
        <SettingsSection title={t('about.section')}>
            <SettingsRow icon={Info} title={t('about.version')}>
                <AppText color={COLORS.secondary}>{config.appVersion}</AppText>
            </SettingsRow>
            {report && <CrashReportRow report={report} />}
        </SettingsSection>
    );
}
