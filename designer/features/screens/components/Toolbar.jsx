import AlignCenterHorizontal from 'lucide-react-native/icons/align-center-horizontal';
import AlignCenterVertical from 'lucide-react-native/icons/align-center-vertical';
import AlignEndHorizontal from 'lucide-react-native/icons/align-end-horizontal';
import AlignEndVertical from 'lucide-react-native/icons/align-end-vertical';
import AlignStartHorizontal from 'lucide-react-native/icons/align-start-horizontal';
import AlignStartVertical from 'lucide-react-native/icons/align-start-vertical';
import Magnet from 'lucide-react-native/icons/magnet';
import Scan from 'lucide-react-native/icons/scan';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import IconButton from '../../../components/IconButton';
import useView from '../../../hooks/useView';
import { viewStore } from '../../../services/viewStore';
import { arrangeSelection } from '../services/elementCommands';
import { aligned } from '../utils/arrange';
import { MARGIN } from '../utils/layOut';
import styles from './ScreensPage.module.css';

const ZOOMS = [0.25, 0.33, 0.5, 0.67, 0.8, 1, 1.25, 1.5, 2, 3];

const ALIGNMENTS = [
    { label: 'Align left', icon: AlignStartVertical, axis: 'x', share: 0 },
    { label: 'Align centre', icon: AlignCenterVertical, axis: 'x', share: 0.5 },
    { label: 'Align right', icon: AlignEndVertical, axis: 'x', share: 1 },
    { label: 'Align top', icon: AlignStartHorizontal, axis: 'y', share: 0 },
    { label: 'Align middle', icon: AlignCenterHorizontal, axis: 'y', share: 0.5 },
    { label: 'Align bottom', icon: AlignEndHorizontal, axis: 'y', share: 1 },
];

export default function Toolbar({ screen, selectedCount, zoom, isFitted, onZoom }) {
    const snapsToGrid = useView('snapsToGrid');
    const smaller = ZOOMS.findLast((step) => step < zoom);
    const larger = ZOOMS.find((step) => step > zoom);
    // Several elements line up with each other, and one with the screen's margins.
    const margins = { x: MARGIN, y: MARGIN, w: screen.width - 2 * MARGIN, h: screen.height - 2 * MARGIN };
    const bounds = selectedCount === 1 ? margins : undefined;

    return (
        <div role="group" aria-label="Canvas tools" className={styles.toolbar}>
            {ALIGNMENTS.map(({ axis, share, ...button }) => (
                <IconButton
                    key={button.label}
                    {...button}
                    disabled={selectedCount === 0}
                    onClick={() => arrangeSelection((boxes) => aligned(boxes, axis, share, bounds))}
                />
            ))}
            <span className={styles.spacer} />
            <IconButton
                icon={Magnet}
                label="Snap to grid"
                aria-pressed={snapsToGrid}
                onClick={() => viewStore.setState({ snapsToGrid: !snapsToGrid })}
            />
            <span className={styles.divider} />
            <IconButton icon={ZoomOut} label="Zoom out" disabled={!smaller} onClick={() => onZoom(smaller)} />
            <span className={styles.zoom}>{Math.round(zoom * 100)}%</span>
            <IconButton icon={ZoomIn} label="Zoom in" disabled={!larger} onClick={() => onZoom(larger)} />
            <IconButton icon={Scan} label="Zoom to fit" aria-pressed={isFitted} onClick={() => onZoom(null)} />
        </div>
    );
}
