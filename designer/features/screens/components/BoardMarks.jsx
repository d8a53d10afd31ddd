import { boundsOf, styleOf } from '../utils/geometry';
import styles from './Board.module.css';

const HANDLES = ['n', 'e', 's', 'w', 'ne', 'se', 'sw', 'nw'];

/** What lies over the elements: the frame and handles of the selected `boxes`, and a drag's guides or marquee. */
export default function BoardMarks({ boxes, drag }) {
    const bounds = boxes.length > 0 && boundsOf(boxes);
    return (
        <>
            {drag.guides?.x.map((x) => (
                <div key={`x${x}`} className={styles.guide} style={{ left: x, top: 0, bottom: 0 }} />
            ))}
            {drag.guides?.y.map((y) => (
                <div key={`y${y}`} className={styles.guide} style={{ top: y, left: 0, right: 0 }} />
            ))}
            {bounds && (
                <div className={styles.frame} style={styleOf(bounds)}>
                    {boxes.length === 1 &&
                        HANDLES.map((handle) => <span key={handle} data-handle={handle} className={styles.handle} />)}
                    {drag.boxes.length > 0 && (
                        <span className={styles.readout}>{`${bounds.x}, ${bounds.y} · ${bounds.w} × ${bounds.h}`}</span>
                    )}
                </div>
            )}
            {drag.marquee && <div className={styles.marquee} style={styleOf(drag.marquee)} />}
        </>
    );
}
