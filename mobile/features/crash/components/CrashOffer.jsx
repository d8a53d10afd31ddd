import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useRuntime from '../../../hooks/useRuntime';
import useCrashReport from '../hooks/useCrashReport';
import CrashReportSheet from './CrashReportSheet';

/**
 * Offers the report of a crash that ended the last run, once. A panel with a PIN keeps it in Settings only, since the
 * share sheet leads out of the app.
 */
export default function CrashOffer() {
    const { t } = useTranslation('crash');
    const { crashes, kiosk } = useRuntime();
    const { report, isUnseen } = useCrashReport();
    const [hadPinAtLaunch] = useState(() => kiosk.store.getState().hasPin);
    if (!isUnseen || hadPinAtLaunch) {
        return null;
    }
    return <CrashReportSheet title={t('lastRun')} report={report} onClose={() => crashes.markSeen()} />;
}
