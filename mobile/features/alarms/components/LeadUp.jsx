import { LEAD_UP_MS } from '@lineside/core/alarms/AlarmEngine.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import TrendChart from '../../../components/TrendChart';
import { COLORS, SEVERITY_COLORS } from '../../../constants/colors';
import useRuntime from '../../../hooks/useRuntime';
import useSize from '../../runner/hooks/useSize';
import { amountText } from '../utils/alarmWords';

const ESTIMATED_SIZE = { width: 312, height: 156 };

/** The tag's last minute before the event was raised, with the limit that it crossed. */
export default function LeadUp({ event }) {
    const { t, i18n } = useTranslation('alarms');
    const { alarms } = useRuntime();
    const [size, handleLayout] = useSize(ESTIMATED_SIZE);
    const [samples, setSamples] = useState(null);
    const { connectionId, id, threshold, raisedAt } = event;

    useEffect(() => {
        alarms.loadLeadUp(connectionId, id).then(setSamples, () => setSamples([]));
    }, [alarms, connectionId, id]);

    const limit = {
        value: threshold,
        color: SEVERITY_COLORS[event.severity],
        label: `${t('facts.limit')} ${amountText(threshold, event, i18n.language)}`,
    };

    return (
        <Card title={t('detail.leadUp')}>
            <View style={styles.plot} onLayout={handleLayout}>
                {samples?.length === 0 && <AppText color={COLORS.secondary}>{t('detail.noLeadUp')}</AppText>}
                {samples?.length === 1 && (
                    <AppText color={COLORS.secondary} style={styles.note}>
                        {t('detail.firstReading')}
                    </AppText>
                )}
                {samples?.length > 1 && (
                    <TrendChart
                        samples={samples}
                        from={Math.min(raisedAt - LEAD_UP_MS, samples[0].t)}
                        to={raisedAt}
                        locale={i18n.language}
                        label={t('detail.trendOf', { name: event.tagName })}
                        thresholds={event.condition === 'true' ? [] : [limit]}
                        {...size}
                    />
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    plot: { aspectRatio: 2, alignItems: 'center', justifyContent: 'center' },
    note: { textAlign: 'center' },
});
