import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import Sheet from '../../../components/Sheet';
import { COLORS } from '../../../constants/colors';
import useErrorText from '../../../hooks/useErrorText';
import useAcknowledge from '../hooks/useAcknowledge';
import { keyOf } from '../utils/alarmLists';
import { alarmText } from '../utils/alarmWords';
import SeverityMark from './SeverityMark';

const MOST_NAMED = 6;

export default function AcknowledgeAllSheet({ events, onClose }) {
    const { t } = useTranslation('alarms');
    const errorText = useErrorText();
    const { run, isBusy, error } = useAcknowledge(events, onClose);
    const unnamed = events.length - MOST_NAMED;

    return (
        <Sheet title={t('acknowledge.question', { count: events.length })} onClose={onClose}>
            <View style={styles.events}>
                {events.slice(0, MOST_NAMED).map((event) => (
                    <View key={keyOf(event)} style={styles.event}>
                        <SeverityMark event={event} size={28} />
                        <AppText numberOfLines={2} style={styles.text}>
                            {alarmText(event, t)}
                        </AppText>
                    </View>
                ))}
                {unnamed > 0 && <AppText color={COLORS.secondary}>{t('andMore', { count: unnamed })}</AppText>}
            </View>
            <AppText preset="secondary" color={COLORS.secondary}>
                {t('acknowledge.meaning')}
            </AppText>
            {error && <Banner tone="error" title={t('acknowledge.failed')} message={errorText(error)} />}
            <Columns>
                <Button label={t('common:cancel')} variant="secondary" onPress={onClose} />
                <Button label={t('acknowledge.one')} isBusy={isBusy} onPress={run} />
            </Columns>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    events: { gap: 10 },
    event: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    text: { flex: 1 },
});
