import Bug from 'lucide-react-native/icons/bug';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SettingsRow from '../../../components/SettingsRow';
import { dateText } from '../../../utils/dateText';
import CrashReportSheet from './CrashReportSheet';

export default function CrashReportRow({ report }) {
    const { t, i18n } = useTranslation('crash');
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <SettingsRow
                icon={Bug}
                title={t('report.title')}
                hint={dateText(report.at, 'dateTime', i18n.language)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && <CrashReportSheet report={report} onClose={() => setIsOpen(false)} />}
        </>
    );
}
