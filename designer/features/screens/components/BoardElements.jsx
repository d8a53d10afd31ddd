import { memo } from 'react';
import { layoutHint } from '../utils/layoutHint';
import BoardElement from './BoardElement';

/** `resizedBox` stands in for its element while a handle is dragged. */
export default memo(function BoardElements({ screen, drawn, selectedIds, resizedBox }) {
    const selected = new Set(selectedIds);
    return drawn.map(({ element, ...others }) => (
        <BoardElement
            key={element.id}
            {...others}
            element={element}
            box={element.id === resizedBox?.id ? resizedBox : element}
            hint={layoutHint(element, screen)}
            isSelected={selected.has(element.id)}
        />
    ));
});
