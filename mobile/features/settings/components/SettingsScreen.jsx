import { useTranslation } from 'react-i18next';
import Page from '../../../components/Page';
import PageHeader from '../../../components/PageHeader';
import Panes from '../../../components/Panes';
import AccountSection from '../../account/components/AccountSection';
import AboutSection from './AboutSection';
import LanguageSection from './LanguageSection';
import NotificationsSection from './NotificationsSection';
import PanelSection from './PanelSection';
import PrivacySection from './PrivacySection';

export default function SettingsScreen() {
    const { t } = useTranslation();
    return (
        <Page header={<PageHeader caption={t('appName')} title={t('tabs.settings')} />} isWide>
            <Panes>
                <>
                    <AccountSection />
                    <NotificationsSection />
                </>
                <>
                    <PanelSection />
                    <LanguageSection />
                    <PrivacySection />
                    <AboutSection />
                </>
            </Panes>
        </Page>
    );
}
