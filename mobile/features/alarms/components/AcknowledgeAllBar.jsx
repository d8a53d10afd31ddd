import { isUnacknowledged } from '@lineside/core/alarms/alarmStates.js';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { COLORS } from '../../../constants/colors';
import { TOUCH_TARGET } from '../../../constants/layout';
import useRuntime from '../../../hooks/useRuntime';
import { acknowledgeRefusalOf } from '../utils/acknowledgeRefusalOf';
import { mostUrgentFirst } from '../utils/alarmLists';
import AcknowledgeAllSheet from './AcknowledgeAllSheet';

/**
 * Counts the events that are `shown` of a tab's `total`, and offers to acknowledge them. The question is about those
 * shown at the tap, so an alarm that is filtered out, or that comes while it is open, stays unacknowledged.
 */
export default function AcknowledgeAllBar({ shown, total }) {
    const { t } = useTranslation('alarms');
    const links = useStore(useRuntime().links.store);
    const [asked, setAsked] = useState(null);
    const refusalOf = (event) => acknowledgeRefusalOf(links[event.connectionId]?.status);
    const waiting = shown.filter(isUnacknowledged);
    const possible = waiting.filter((event) => !refusalOf(event));
    const isRefused = waiting.length > 0 && possible.length === 0;
    const count = t(shown.length < total ? 'list.someOf' : 'list.count', { shown: shown.length, count: total });

    return (
        <View style={[styles.bar, total === 0 && styles.unused]}>
            {total > 0 && (
                <AppText preset="secondary" color={COLORS.secondary} style={styles.count}>
                    {isRefused ? `${count} · ${t(`refusal.${refusalOf(waiting[0])}.title`)}` : count}
                </AppText>
            )}
            {waiting.length > 0 && (
                <Button
                    label={t('acknowledge.all')}
                    icon={CheckCheck}
                    variant="plain"
                    disabled={isRefused}
                    style={styles.button}
                    onPress={() => setAsked([...possible].sort(mostUrgentFirst))}
                />
            )}
            {asked && <AcknowledgeAllSheet events={asked} onClose={() => setAsked(null)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 },
    unused: { minHeight: 12 },
    count: { flex: 1 },
    button: { minHeight: TOUCH_TARGET, flexShrink: 1, paddingHorizontal: 0 },
});
