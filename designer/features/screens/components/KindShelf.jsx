import { KINDS } from '../../../constants/kinds';
import { newElement } from '../utils/newElement';
import { showpiece } from '../utils/showpiece';
import styles from './Palette.module.css';
import PaletteItem from './PaletteItem';
import SampleElement from './SampleElement';

const THUMBNAILS = [
    { kind: 'numericDisplay', label: 'Temperature', unit: '°C', w: 170, h: 88, format: '0.0', max: 43 },
    { kind: 'numericInput', label: 'Set-point', unit: '%', w: 170, h: 88 },
    { kind: 'lamp', label: 'Running', w: 170, h: 80 },
    { kind: 'switch', label: 'Pump', w: 170, h: 80 },
    { kind: 'barGauge', label: 'Level', unit: '%', w: 170, h: 88 },
    { kind: 'trend', label: 'Flow', w: 250, h: 130, min: 20, max: 80, scale: 0.38 },
    { kind: 'pushButton', label: 'Reset', w: 170, h: 60 },
    { kind: 'navigationButton', label: 'Details', w: 170, h: 60 },
    { kind: 'label', label: 'Heading', w: 116, h: 44 },
].map(({ scale = 0.56, ...fields }) => ({ kind: fields.kind, scale, sample: showpiece(fields) }));

/** The nine kinds, each drawn small by the app's own view. */
export default function KindShelf() {
    return (
        <div className={styles.kinds}>
            {THUMBNAILS.map(({ kind, scale, sample }) => (
                <div key={kind} className={styles.kind}>
                    <div className={styles.thumbnail} style={{ scale }}>
                        <SampleElement {...sample} />
                    </div>
                    <PaletteItem id={kind} name={KINDS[kind].name} create={() => newElement(kind)}>
                        {KINDS[kind].name}
                    </PaletteItem>
                </div>
            ))}
        </div>
    );
}
