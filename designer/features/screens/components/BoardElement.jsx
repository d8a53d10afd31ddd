import { TONES } from '@lineside/mobile/constants/tones';
import { memo } from 'react';
import { elementTitle } from '../../../utils/places';
import { styleOf } from '../utils/geometry';
import styles from './Board.module.css';
import SampleElement from './SampleElement';

function Flag({ tone }) {
    const { color, icon: Icon } = TONES[tone];
    return (
        <span className={styles.flag} style={{ background: color }}>
            <Icon size={13} />
        </span>
    );
}

/** `box` is where it is drawn, which during a drag is not yet where it is. */
export default memo(function BoardElement({ box, faults, hint, isSelected, ...drawn }) {
    const [fault] = Object.values(faults);
    return (
        <div
            role="button"
            tabIndex={0}
            aria-label={elementTitle(drawn.element, drawn.tag)}
            aria-pressed={isSelected}
            title={fault ?? hint}
            data-element-id={drawn.element.id}
            className={styles.element}
            style={styleOf(box)}
        >
            <SampleElement {...drawn} width={box.w} height={box.h} />
            {(fault || hint) && <Flag tone={fault ? 'error' : 'warning'} />}
        </div>
    );
});
