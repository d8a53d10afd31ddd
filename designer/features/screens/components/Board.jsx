import { DndContext } from '@dnd-kit/core';
import { clsx } from 'clsx';
import useDragSensors from '../../../hooks/useDragSensors';
import useView from '../../../hooks/useView';
import { byId } from '../../../utils/lists';
import useBoardDrag from '../hooks/useBoardDrag';
import { styleOf } from '../utils/geometry';
import styles from './Board.module.css';
import BoardElements from './BoardElements';
import BoardMarks from './BoardMarks';
import BoardSurface from './BoardSurface';
import SampleElement from './SampleElement';

const AUTO_SCROLL = { threshold: { x: 0.05, y: 0.05 }, layoutShiftCompensation: false };

/** The screen being drawn. `extent` takes in elements that lie off it, and `ghost` is one on its way from the palette. */
export default function Board({ screen, drawn, extent, zoom, ghost, screenRef, pointOf, onOpenElement }) {
    const selectedIds = useView('selectedIds');
    const snapsToGrid = useView('snapsToGrid');
    const elements = drawn.map(({ element }) => element);
    const { drag, handlers } = useBoardDrag({ elements, zoom, pointOf });
    const selected = new Set(selectedIds);
    const boxOf = (element) => byId(drag.boxes).get(element.id) ?? element;

    return (
        <DndContext sensors={useDragSensors()} autoScroll={AUTO_SCROLL} {...handlers}>
            <BoardSurface onOpenElement={onOpenElement}>
                <div className={styles.extent} style={{ width: extent.width * zoom, height: extent.height * zoom }}>
                    <div
                        ref={screenRef}
                        role="group"
                        aria-label="Canvas"
                        className={clsx(styles.screen, snapsToGrid && styles.grid)}
                        style={{ width: screen.width, height: screen.height, '--zoom': zoom }}
                    >
                        <div className={styles.elements} style={{ translate: `${drag.shift.x}px ${drag.shift.y}px` }}>
                            <BoardElements
                                screen={screen}
                                drawn={drawn}
                                selectedIds={selectedIds}
                                resizedBox={drag.resizedBox}
                            />
                        </div>
                        {ghost && (
                            <div className={styles.ghost} style={styleOf(ghost.element)}>
                                <SampleElement {...ghost} width={ghost.element.w} height={ghost.element.h} />
                            </div>
                        )}
                        {drawn.length === 0 && !ghost && (
                            <p className={styles.invitation}>Drag an element or a tag here</p>
                        )}
                        <BoardMarks
                            boxes={elements.filter(({ id }) => selected.has(id)).map(boxOf)}
                            drag={drag}
                            zoom={zoom}
                        />
                    </div>
                </div>
            </BoardSurface>
        </DndContext>
    );
}
