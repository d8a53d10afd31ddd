import { selectionAsync } from 'expo-haptics';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import EmptyState from '../../../components/EmptyState';
import { COLORS } from '../../../constants/colors';
import useLinkStatus from '../../connections/hooks/useLinkStatus';
import useMarkLastUsed from '../../connections/hooks/useMarkLastUsed';
import UnlockSheet from '../../kiosk/components/UnlockSheet';
import useKioskExit from '../../kiosk/hooks/useKioskExit';
import useOperating from '../hooks/useOperating';
import useScreenView from '../hooks/useScreenView';
import { indexProject } from '../utils/indexProject';
import CommandSheet from './CommandSheet';
import FittedScreen from './FittedScreen';
import LinkBanners from './LinkBanners';
import ListScreen from './ListScreen';
import LiveElement from './LiveElement';
import ScreenSheet from './ScreenSheet';
import ScreenTabs from './ScreenTabs';
import StatusSheet from './StatusSheet';
import TopBar from './TopBar';
import ValueSheet from './ValueSheet';

const COMMAND_SHEETS = ['number', 'state', 'confirm'];

export default function ProjectRunner({ connection, link, onBack }) {
    const { t } = useTranslation('runner');
    const { project } = link;
    const index = useMemo(() => indexProject(project), [project]);
    const isReadOnly = Boolean(useLinkStatus(connection.id).readOnlyReason);
    const [screenId, setScreenId] = useState(project.startScreenId);
    const screen = index.screens.get(screenId);
    const view = useScreenView(screen);
    const exit = useKioskExit(connection.id, onBack);

    const handleOpenScreen = useCallback((id) => {
        selectionAsync();
        setScreenId(id);
    }, []);
    const { sheet, openSheet, closeSheet, ...operating } = useOperating({
        link,
        index,
        onOpenScreen: handleOpenScreen,
    });
    const handleShowStatus = () => openSheet({ kind: 'status' });
    const screenChoice = { screens: [...index.screens.values()], screenId, onOpenScreen: handleOpenScreen };

    useMarkLastUsed(connection.id);
    useEffect(
        () => link.watch([...new Set(screen.elements.map(({ tagId }) => tagId))].filter((id) => index.tags.has(id))),
        [index, link, screen],
    );

    const renderElement = (element, viewProps) => (
        <LiveElement
            connectionId={connection.id}
            link={link}
            index={index}
            element={element}
            isPending={operating.pending.includes(element)}
            isReadOnly={isReadOnly}
            onTap={operating.tap}
            onHold={operating.hold}
            {...viewProps}
        />
    );

    function renderScreen() {
        if (screen.elements.length === 0) {
            return <EmptyState icon={SquareDashed} title={t('empty.screen')} hint={t('empty.screenHint')} />;
        }
        return view.isList ? (
            <ListScreen key={screenId} screen={screen} spaceWidth={view.space.width} renderElement={renderElement} />
        ) : (
            <FittedScreen screen={screen} estimatedSpace={view.space} renderElement={renderElement} />
        );
    }

    return (
        <SafeAreaView style={styles.page}>
            <TopBar
                connectionId={connection.id}
                machineName={connection.name}
                screenName={screen.name}
                tabs={<ScreenTabs {...screenChoice} onListScreens={() => openSheet({ kind: 'screens' })} />}
                isList={view.isList}
                onSwitchView={view.switchView}
                onShowStatus={handleShowStatus}
                onBack={exit.leave}
            />
            <View testID="runner-space" style={styles.space} onLayout={view.handleLayout}>
                <LinkBanners connectionId={connection.id} onShowStatus={handleShowStatus} />
                {renderScreen()}
            </View>
            {exit.isAskingPin && <UnlockSheet onClose={exit.stay} />}
            {sheet?.kind === 'status' && <StatusSheet connection={connection} project={project} onClose={closeSheet} />}
            {sheet?.kind === 'screens' && <ScreenSheet {...screenChoice} onClose={closeSheet} />}
            {sheet?.kind === 'value' && (
                <ValueSheet connectionId={connection.id} index={index} element={sheet.element} onClose={closeSheet} />
            )}
            {COMMAND_SHEETS.includes(sheet?.kind) && (
                <CommandSheet
                    connection={connection}
                    index={index}
                    {...sheet}
                    onRequest={operating.request}
                    onSend={operating.sendNow}
                    onClose={closeSheet}
                />
            )}
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: COLORS.background },
    space: { flex: 1 },
});
