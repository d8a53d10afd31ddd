import { isUnacknowledged } from '@lineside/core/alarms/alarmStates.js';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Page from '../../../components/Page';
import Panes from '../../../components/Panes';
import { COLORS, SEVERITY_COLORS } from '../../../constants/colors';
import useRuntime from '../../../hooks/useRuntime';
import useAlarms from '../hooks/useAlarms';
import { alarmAdvice, alarmText, isAboutDevice } from '../utils/alarmWords';
import AlarmActions from './AlarmActions';
import AlarmFacts from './AlarmFacts';
import ConnectionHeader from './ConnectionHeader';
import LeadUp from './LeadUp';
import MissingAlarm from './MissingAlarm';
import SeverityMark from './SeverityMark';

/** Opening an alarm takes it off the banner, once. If it returns while the page is left open, it is news again. */
function useDismissOnOpen(event) {
    const { annunciator } = useRuntime();
    const isShown = event !== undefined;
    const dismiss = useEffectEvent(() => annunciator.dismiss([event]));

    useEffect(() => {
        if (isShown) {
            dismiss();
        }
    }, [isShown]);
}

export default function AlarmDetail({ connection, alarmId }) {
    const { t } = useTranslation('alarms');
    const event = useAlarms(connection.id).find(({ id }) => id === alarmId);
    const header = <ConnectionHeader title={t('facts.alarm')} connection={connection} />;

    useDismissOnOpen(event);

    if (!event) {
        return (
            <Page header={header} isWide>
                <MissingAlarm connectionId={connection.id} />
            </Page>
        );
    }

    const advice = alarmAdvice(event, t);
    return (
        <Page header={header} footer={<AlarmActions event={event} />} isWide>
            <View style={styles.summary}>
                <SeverityMark event={event} size={56} />
                <View style={styles.words}>
                    <AppText preset="sectionLabel" color={SEVERITY_COLORS[event.severity]}>
                        {t(`severity.${event.severity}`)}
                    </AppText>
                    <AppText role="heading" preset="cardTitle">
                        {alarmText(event, t)}
                    </AppText>
                    <AppText aria-live="polite" color={isUnacknowledged(event) ? COLORS.text : COLORS.secondary}>
                        {t(`state.${event.state}`)}
                    </AppText>
                </View>
            </View>
            <Panes>
                <>
                    {Boolean(advice) && (
                        <Card title={t('detail.advice')}>
                            <AppText>{advice}</AppText>
                        </Card>
                    )}
                    {!isAboutDevice(event) && <LeadUp event={event} />}
                </>
                <AlarmFacts event={event} />
            </Panes>
        </Page>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: 16 },
    words: { flex: 1, gap: 3 },
});
