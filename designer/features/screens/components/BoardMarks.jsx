import { boundsOf, styleOf } from '../utils/geometry';
import styles from './Board.module.css';

const SIDE_HANDLES = ['e', 'w', 'ne', 'se', 'sw', 'nw'];
const FLAT_PIXELS = 28;

/** On a flat element, the top and bottom handles would leave nothing to move it by. */
function handlesOf(box, zoom) {
    return box.h * zoom < FLAT_PIXELS ? SIDE_HANDLES : ['n', 's', ...SIDE_HANDLES];
}

/** What lies over the elements: the frame and handles of the selected `boxes`, and a drag's guides or marquee. */
export default function BoardMarks({ boxes, drag, zoom }) {
    const bounds = boxes.length > 0 && boundsOf(boxes);
    return (
        <>
            {drag.boxes.length > 0 && <div className={styles.shield} />}
            {drag.guides?.x.map((x) => (
                <div key={`x${x}`} className={styles.guide} style={{ left: x, top: 0, bottom: 0 }} />
            ))}
            {drag.guides?.y.map((y) => (
                <div key={`y${y}`} className={styles.guide} style={{ top: y, left: 0, right: 0 }} />
            ))}
            {bounds && (
                <div className={styles.frame} style={styleOf(bounds)}>
                    {boxes.length === 1 &&
                        handlesOf(bounds, zoom).map((handle) => (
                            <span key={handle} data-handle={handle} className={styles.handle} />
                        ))}
                    {drag.boxes.length > 0 && (
                        <span className={styles.readout}>{`${bounds.x}, ${bounds.y} · ${bounds.w} × ${bounds.h}`}</span>
                    )}
                </div>
            )}
            {drag.marquee && <div className={styles.marquee} style={styleOf(drag.marquee)} />}
        </>
    );
}
