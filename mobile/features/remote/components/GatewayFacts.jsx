import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { COLORS } from '../../../constants/colors';
import useErrorText from '../../../hooks/useErrorText';
import StatusBadge from '../../connections/components/StatusBadge';
import useLinkStatus from '../../connections/hooks/useLinkStatus';
import FactRow from '../../runner/components/FactRow';

/** A remote connection's rows of the status sheet: its way, the person's role, and each device behind the gateway. */
export default function GatewayFacts({ connection }) {
    const { t } = useTranslation('remote');
    const { way, role, devices } = useLinkStatus(connection.id);
    return (
        <>
            {connection.relayId && <FactRow label={t('relayId')} value={connection.relayId} isMono />}
            {way && <FactRow label={t('facts.way')} value={t(`ways.${way}`)} />}
            {way && <FactRow label={t('facts.role')} value={t(`roles.${role}`)} />}
            {devices.length > 0 && (
                <AppText role="heading" preset="sectionLabel" color={COLORS.sectionLabel} style={styles.heading}>
                    {t('facts.devices')}
                </AppText>
            )}
            {devices.map((device) => (
                <DeviceRow key={device.id} {...device} />
            ))}
        </>
    );
}

function DeviceRow({ name, state, error }) {
    const errorText = useErrorText();
    return (
        <View accessible style={styles.device}>
            <View style={styles.deviceHead}>
                <AppText preset="row" style={styles.name}>
                    {name}
                </AppText>
                <StatusBadge state={state} />
            </View>
            {error && (
                <AppText preset="secondary" color={COLORS.secondary}>
                    {errorText(error)}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { marginTop: 14, marginBottom: 2 },
    device: { marginTop: 8, padding: 14, gap: 8, borderRadius: 16, backgroundColor: COLORS.faintFill },
    deviceHead: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    name: { flex: 1 },
});
