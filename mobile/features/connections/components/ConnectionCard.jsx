import { PROTOCOLS } from '@lineside/core/protocols/protocols.js';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import IconWell from '../../../components/IconWell';
import { COLORS } from '../../../constants/colors';
import useErrorText from '../../../hooks/useErrorText';
import GatewayNotes from '../../remote/components/GatewayNotes';
import AlarmCount from '../../alarms/components/AlarmCount';
import useLinkStatus from '../hooks/useLinkStatus';
import useProject from '../hooks/useProject';
import { MODE_ICONS } from '../utils/modeIcons';
import OwedReleasesBanner from './OwedReleasesBanner';
import StatusBadge from './StatusBadge';

function addressOf({ host, port, relayId }) {
    if (!host) {
        return relayId;
    }
    return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

export default function ConnectionCard({ connection, onOpen, onShowActions }) {
    const { t } = useTranslation('connections');
    const errorText = useErrorText();
    const project = useProject(connection.id);
    const status = useLinkStatus(connection.id);
    const way = status.way ? t(`remote:ways.${status.way}`) : PROTOCOLS[connection.protocol]?.name;
    const kind = [t(`modes.${connection.mode}`), way].filter(Boolean).join(' · ');
    const error = status.error ? (status.warning ?? status.error) : status.storageError;

    return (
        <View>
            <Pressable
                role="button"
                style={({ pressed }) => [styles.card, pressed && styles.pressed]}
                onPress={onOpen}
                onLongPress={onShowActions}
            >
                <View style={styles.heading}>
                    <IconWell icon={MODE_ICONS[connection.mode]} size={48} />
                    <View style={styles.text}>
                        <AppText preset="cardTitle">{connection.name}</AppText>
                        <AppText preset="secondary" color={COLORS.secondary}>
                            {kind}
                        </AppText>
                    </View>
                </View>
                <View style={styles.details}>
                    <View style={styles.text}>
                        <AppText color={project ? COLORS.text : COLORS.accentText} numberOfLines={1}>
                            {project ? `${project.name} · ${project.version}` : t('actions.install')}
                        </AppText>
                        <AppText preset="mono" color={COLORS.secondary} numberOfLines={1}>
                            {addressOf(connection)}
                        </AppText>
                    </View>
                    <StatusBadge state={status.state} />
                </View>
                {error && (
                    <AppText preset="secondary" color={COLORS.secondary}>
                        {errorText(error)}
                    </AppText>
                )}
                {status.way && <GatewayNotes status={status} />}
                <AlarmCount connectionId={connection.id} />
                <OwedReleasesBanner connectionId={connection.id} />
            </Pressable>
            {/* Beside the card, not in it: a screen reader cannot reach a button inside a button. */}
            <IconButton
                icon={EllipsisVertical}
                label={t('actions.show', { name: connection.name })}
                variant="plain"
                color={COLORS.secondary}
                style={styles.more}
                onPress={onShowActions}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        padding: 16,
        gap: 14,
        borderRadius: 20,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.card,
    },
    pressed: { opacity: 0.7 },
    heading: { paddingEnd: 32, flexDirection: 'row', alignItems: 'center', gap: 14 },
    text: { flex: 1, gap: 2 },
    details: {
        paddingTop: 14,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        borderTopWidth: 1,
        borderTopColor: COLORS.border,
    },
    more: { position: 'absolute', top: 16, end: 4 },
});
