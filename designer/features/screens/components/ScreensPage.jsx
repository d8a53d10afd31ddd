import { DndContext, DragOverlay } from '@dnd-kit/core';
import { useRef } from 'react';
import useDragSensors from '../../../hooks/useDragSensors';
import useView from '../../../hooks/useView';
import useElementShortcuts from '../hooks/useElementShortcuts';
import useOpenScreen from '../hooks/useOpenScreen';
import usePaletteDrop from '../hooks/usePaletteDrop';
import ElementInspector from './ElementInspector';
import GroupInspector from './GroupInspector';
import Palette from './Palette';
import ScreenInspector from './ScreenInspector';
import ScreenList from './ScreenList';
import styles from './ScreensPage.module.css';
import Workbench from './Workbench';

export default function ScreensPage() {
    const { project, draft, screen, drawn } = useOpenScreen();
    const selectedIds = new Set(useView('selectedIds'));
    const selected = draft.elements.filter(({ id }) => selectedIds.has(id));
    const screenRef = useRef(null);

    /** A pointer's place in the screen's own units. */
    function pointOf({ clientX, clientY }) {
        const { left, top, width } = screenRef.current.getBoundingClientRect();
        const zoom = width / screen.width;
        return { x: (clientX - left) / zoom, y: (clientY - top) / zoom };
    }

    const { carried, ghost, handlers } = usePaletteDrop({
        screen,
        elements: drawn.map(({ element }) => element),
        pointOf,
    });
    useElementShortcuts();

    return (
        <DndContext sensors={useDragSensors()} autoScroll={false} {...handlers}>
            <div className={styles.sidebar}>
                <ScreenList screens={project.screens} openId={screen.id} startId={project.startScreenId} />
                <Palette />
            </div>
            <Workbench
                key={screen.id}
                screen={screen}
                drawn={drawn}
                selectedCount={selected.length}
                ghost={ghost}
                screenRef={screenRef}
                pointOf={pointOf}
            />
            {selected.length === 0 && (
                <ScreenInspector key={`inspector ${draft.id}`} screen={draft} project={project} />
            )}
            {selected.length === 1 && (
                <ElementInspector
                    key={`inspector ${selected[0].id}`}
                    draft={selected[0]}
                    screen={screen}
                    project={project}
                />
            )}
            {selected.length > 1 && <GroupInspector count={selected.length} />}
            <DragOverlay dropAnimation={null} className={styles.overlay}>
                {carried && (
                    <span className={styles.carried} hidden={ghost !== null}>
                        {carried}
                    </span>
                )}
            </DragOverlay>
        </DndContext>
    );
}
