import { memo } from 'react';
import { shallow } from 'zustand/shallow';
import AppElement from '../../../components/AppElement';
import { KINDS } from '../../../constants/kinds';
import { sampleOf } from '../utils/sampleOf';

function looksTheSame({ element: before, ...othersBefore }, { element: after, ...othersAfter }) {
    return (
        shallow(othersBefore, othersAfter) &&
        (before === after || shallow({ ...before, x: after.x, y: after.y }, after))
    );
}

/** An element with a made-up value. Moving it does not draw it again. */
export default memo(function SampleElement({
    element,
    tag,
    alarms,
    targetName = KINDS.navigationButton.name,
    width,
    height,
}) {
    return (
        <div inert aria-hidden>
            <AppElement
                element={element}
                alarms={alarms}
                targetName={targetName}
                width={width}
                height={height}
                {...sampleOf(element, tag)}
            />
        </div>
    );
}, looksTheSame);
