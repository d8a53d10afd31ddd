import { selectionAsync } from 'expo-haptics';
import { useRouter } from 'expo-router';
import Cable from 'lucide-react-native/icons/cable';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import Page from '../../../components/Page';
import PageHeader from '../../../components/PageHeader';
import Sheet from '../../../components/Sheet';
import useRuntime from '../../../hooks/useRuntime';
import GatewayOffers from '../../remote/components/GatewayOffers';
import useUnaddedGateways from '../../remote/hooks/useUnaddedGateways';
import useConnections from '../hooks/useConnections';
import ConnectionActions from './ConnectionActions';
import ConnectionCard from './ConnectionCard';
import ModeChoices from './ModeChoices';

const WIDTH_PER_COLUMN = 400;
const CARD_GAP = 12;

function countOnline(links) {
    return Object.values(links).filter(({ status }) => status.state === 'online').length;
}

export default function ConnectionsScreen() {
    const { t } = useTranslation('connections');
    const router = useRouter();
    const connections = useConnections();
    const online = useStore(useRuntime().links.store, countOnline);
    const columns = Math.max(1, Math.floor(useWindowDimensions().width / WIDTH_PER_COLUMN));
    const [isAdding, setIsAdding] = useState(false);
    const [selected, setSelected] = useState(null);
    const gateways = useUnaddedGateways();
    const total = connections.length;
    const isEmpty = total === 0 && gateways.length === 0;

    function handleOpen({ id, projectId }) {
        router.navigate(projectId ? `/runner/${id}` : `/project-import?connectionId=${id}`);
    }

    function handleShowActions(connection) {
        selectionAsync();
        setSelected(connection);
    }

    const header = (
        <PageHeader
            caption={total > 0 ? t('list.online', { online, total }) : t('common:appName')}
            title={t('common:tabs.connections')}
        >
            {!isEmpty && (
                <IconButton icon={Plus} label={t('add')} variant="primary" onPress={() => setIsAdding(true)} />
            )}
        </PageHeader>
    );

    return (
        <Page header={header} isWide>
            {isEmpty && (
                <EmptyState
                    icon={Cable}
                    title={t('list.emptyTitle')}
                    hint={t('list.emptyHint')}
                    actionLabel={t('add')}
                    onAction={() => setIsAdding(true)}
                />
            )}
            <View style={styles.grid}>
                {connections.map((connection) => (
                    <View key={connection.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
                        <ConnectionCard
                            connection={connection}
                            onOpen={() => handleOpen(connection)}
                            onShowActions={() => handleShowActions(connection)}
                        />
                    </View>
                ))}
            </View>
            {gateways.length > 0 && <GatewayOffers gateways={gateways} />}
            <Sheet visible={isAdding} title={t('add')} onClose={() => setIsAdding(false)}>
                <ModeChoices onChosen={() => setIsAdding(false)} />
            </Sheet>
            {selected && <ConnectionActions connection={selected} onClose={() => setSelected(null)} />}
        </Page>
    );
}

const styles = StyleSheet.create({
    grid: { margin: -CARD_GAP / 2, flexDirection: 'row', flexWrap: 'wrap' },
    cell: { padding: CARD_GAP / 2 },
});
