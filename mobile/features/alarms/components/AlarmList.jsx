import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import SegmentedTabs from '../../../components/SegmentedTabs';
import { GUTTER } from '../../../constants/layout';
import useBottomClearance from '../../../hooks/useBottomClearance';
import useBlindSpots from '../hooks/useBlindSpots';
import { isOpen, keyOf, mostUrgentFirst, NO_FILTER, passesFilter } from '../utils/alarmLists';
import AcknowledgeAllBar from './AcknowledgeAllBar';
import AlarmFilters from './AlarmFilters';
import AlarmRow from './AlarmRow';
import BlindSpotBanner from './BlindSpotBanner';
import NoAlarms from './NoAlarms';
import UnwatchedPeriods from './UnwatchedPeriods';

const TABS = ['active', 'history'];
const ONE_ROW_NEEDS_WIDTH = 900;

/** The Active and History tabs of these `connections`, whose `events` come newest first. */
export default function AlarmList({ connections, events }) {
    const { t } = useTranslation('alarms');
    const isOneRow = useWindowDimensions().width >= ONE_ROW_NEEDS_WIDTH;
    const paddingBottom = useBottomClearance();
    const blindSpots = useBlindSpots(connections);
    const [tab, setTab] = useState('active');
    const [filter, setFilter] = useState(NO_FILTER);

    const inTab = useMemo(
        () => (tab === 'active' ? events.filter(isOpen).sort(mostUrgentFirst) : events),
        [events, tab],
    );
    const shown = useMemo(() => inTab.filter((event) => passesFilter(event, filter)), [filter, inTab]);
    const names = new Map(connections.length > 1 ? connections.map(({ id, name }) => [id, name]) : []);

    function whyEmpty() {
        if (inTab.length > 0) {
            return 'filtered';
        }
        if (!connections.some(({ projectId }) => projectId)) {
            return 'nothingWatched';
        }
        if (tab === 'history') {
            return 'noHistory';
        }
        return blindSpots.length > 0 ? 'unknown' : 'allWell';
    }

    return (
        <>
            <View style={[styles.controls, isOneRow && styles.oneRow]}>
                <SegmentedTabs
                    options={TABS.map((value) => ({ value, label: t(`list.${value}`) }))}
                    value={tab}
                    style={isOneRow && styles.tabs}
                    onChange={setTab}
                />
                <AlarmFilters filter={filter} onChange={setFilter} />
            </View>
            <AcknowledgeAllBar shown={shown} total={inTab.length} />
            <FlatList
                key={tab}
                testID="alarm-list"
                data={shown}
                keyExtractor={keyOf}
                renderItem={({ item }) => <AlarmRow event={item} connectionName={names.get(item.connectionId)} />}
                initialNumToRender={12}
                windowSize={7}
                style={styles.list}
                contentContainerStyle={[styles.rows, { paddingBottom }]}
                ListHeaderComponent={<BlindSpotBanner blindSpots={blindSpots} />}
                ListEmptyComponent={<NoAlarms reason={whyEmpty()} onClearFilter={() => setFilter(NO_FILTER)} />}
                ListFooterComponent={<UnwatchedPeriods connections={connections} />}
            />
        </>
    );
}

const styles = StyleSheet.create({
    controls: { gap: 8 },
    oneRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    tabs: { width: 320 },
    // The scroll bar belongs at the screen's edge, clear of the times.
    list: { marginHorizontal: -GUTTER },
    rows: { flexGrow: 1, paddingHorizontal: GUTTER },
});
