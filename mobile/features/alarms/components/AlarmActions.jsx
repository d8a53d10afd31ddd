import { isUnacknowledged } from '@lineside/core/alarms/alarmStates.js';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import { READABLE_WIDTH } from '../../../constants/layout';
import useErrorText from '../../../hooks/useErrorText';
import useLinkStatus from '../../connections/hooks/useLinkStatus';
import useAcknowledge from '../hooks/useAcknowledge';
import { acknowledgeRefusalOf } from '../utils/acknowledgeRefusalOf';

/** Acknowledge keeps its place once it is done, so that a second tap lands on nothing else. */
export default function AlarmActions({ event }) {
    const { t } = useTranslation('alarms');
    const router = useRouter();
    const errorText = useErrorText();
    const refusal = acknowledgeRefusalOf(useLinkStatus(event.connectionId));
    const { run, isBusy, error } = useAcknowledge([event]);
    const isWaiting = isUnacknowledged(event);

    return (
        <View style={styles.actions}>
            {isWaiting && refusal && (
                <Banner tone="warning" title={t(`refusal.${refusal}.title`)} message={t(`refusal.${refusal}.hint`)} />
            )}
            {isWaiting && !refusal && error && (
                <Banner tone="error" title={t('acknowledge.failed')} message={errorText(error)} />
            )}
            <Columns>
                <Button
                    label={t('detail.openMachine')}
                    variant="secondary"
                    onPress={() => router.dismissTo(`/runner/${event.connectionId}`)}
                />
                <Button
                    label={t(isWaiting ? 'acknowledge.one' : 'facts.acknowledged')}
                    variant={isWaiting ? 'primary' : 'secondary'}
                    disabled={!isWaiting || refusal !== null}
                    isBusy={isBusy}
                    onPress={run}
                />
            </Columns>
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center', gap: 10 },
});
