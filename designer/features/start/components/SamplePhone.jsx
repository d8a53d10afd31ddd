import SampleElement from '../../screens/components/SampleElement';
import { showpiece } from '../../screens/utils/showpiece';
import styles from './StartPage.module.css';

const SAMPLES = [
    { kind: 'label', label: 'Your machine', w: 280, h: 36 },
    { kind: 'barGauge', label: 'Tank level', unit: '%', w: 280, h: 110, min: 0, max: 100, format: '0.0' },
    { kind: 'switch', label: 'Pump', w: 135, h: 76 },
    { kind: 'numericInput', label: 'Speed', unit: 'Hz', w: 135, h: 76, max: 84 },
    { kind: 'trend', label: 'Pressure', unit: 'bar', w: 280, h: 170, min: 0, max: 8, format: '0.0' },
    { kind: 'pushButton', label: 'Reset trip', w: 280, h: 52 },
].map(showpiece);

/** A picture of where the steps lead. */
export default function SamplePhone() {
    return (
        <div className={styles.phone}>
            {SAMPLES.map((sample) => (
                <SampleElement key={sample.element.id} {...sample} />
            ))}
        </div>
    );
}
