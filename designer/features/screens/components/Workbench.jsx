import { useState } from 'react';
import useFittingZoom from '../../../hooks/useFittingZoom';
import useShortcut from '../../../hooks/useShortcut';
import TagPicker from '../../tags/components/TagPicker';
import { bindElement } from '../services/elementCommands';
import { boundsOf } from '../utils/geometry';
import { PICKER_RULES } from '../utils/pickerRules';
import Board from './Board';
import styles from './ScreensPage.module.css';
import Toolbar from './Toolbar';

/** The board with its tools. It fits the window until a zoom is chosen. */
export default function Workbench({ screen, drawn, selectedCount, ...boardProps }) {
    const { w, h } = boundsOf([
        { x: 0, y: 0, w: screen.width, h: screen.height },
        ...drawn.map(({ element }) => element),
    ]);
    const extent = { width: w, height: h };
    const { roomRef, fittingZoom } = useFittingZoom(extent);
    const [chosenZoom, setChosenZoom] = useState(null);
    const zoom = chosenZoom ?? fittingZoom;
    useShortcut('f', () => setChosenZoom(null));

    const [bindingId, setBindingId] = useState(null);
    const binding = drawn.find(
        ({ element }) => element.id === bindingId && element.kind !== 'navigationButton',
    )?.element;

    return (
        <section className={styles.workbench}>
            <Toolbar
                screen={screen}
                selectedCount={selectedCount}
                zoom={zoom}
                isFitted={chosenZoom === null}
                onZoom={setChosenZoom}
            />
            <div ref={roomRef} className={styles.room}>
                <Board
                    screen={screen}
                    drawn={drawn}
                    extent={extent}
                    zoom={zoom}
                    onOpenElement={setBindingId}
                    {...boardProps}
                />
            </div>
            {binding && (
                <TagPicker
                    {...PICKER_RULES[binding.kind]}
                    value={binding.tagId}
                    onChange={(tagId) => bindElement(binding, tagId)}
                    onClose={() => setBindingId(null)}
                />
            )}
        </section>
    );
}
