import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import { COLORS } from '../../../constants/colors';
import useErrorText from '../../../hooks/useErrorText';
import StatusBadge from '../../connections/components/StatusBadge';
import useLinkStatus from '../../connections/hooks/useLinkStatus';
import GatewayFacts from '../../remote/components/GatewayFacts';
import useReconnect from '../hooks/useReconnect';
import FactRow from './FactRow';
import RetryCountdown from './RetryCountdown';

const SLOW_ADVICE = { modbus: 'slow.adviceModbus', gateway: 'remote:slowAdvice' };

export default function StatusSheet({ connection, project, onClose }) {
    const { t } = useTranslation('runner');
    const errorText = useErrorText();
    const { state, error, retryAt, slowCycleMs, pollMs } = useLinkStatus(connection.id);
    const reconnect = useReconnect(connection.id);
    const isOnline = state === 'online';
    const isRemote = connection.mode === 'remote';
    const stateText = t(isRemote && isOnline ? 'remote:answering' : `status.${state}`);
    return (
        <Sheet title={connection.name} onClose={onClose}>
            <View style={styles.state}>
                <StatusBadge state={state} />
                {!isOnline && reconnect.isRetrying && <RetryCountdown retryAt={retryAt} color={COLORS.secondary} />}
            </View>
            <AppText>{error ? errorText(error) : stateText}</AppText>
            {Boolean(slowCycleMs) && (
                <Banner
                    tone="warning"
                    title={t('slow.title', { slowCycleMs, pollMs })}
                    message={t(SLOW_ADVICE[connection.protocol] ?? 'slow.advice')}
                />
            )}
            <View>
                {Boolean(connection.host) && (
                    <FactRow label={t('facts.address')} value={`${connection.host}:${connection.port}`} isMono />
                )}
                <FactRow label={t('facts.pollInterval')} value={t('duration.milliseconds', { amount: pollMs })} />
                <FactRow label={t('facts.project')} value={`${project.name} ${project.version}`} />
                {isRemote && <GatewayFacts connection={connection} />}
            </View>
            {!isOnline && <Button label={reconnect.label} onPress={reconnect.run} />}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    state: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
});
