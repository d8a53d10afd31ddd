import styles from './controls.module.css';

export default function SegmentedTabs({ label, options, value, onChange }) {
    return (
        <div role="group" aria-label={label} className={styles.segments}>
            {options.map((option) => (
                <button
                    key={option.label}
                    type="button"
                    aria-pressed={option.value === value}
                    onClick={() => onChange(option.value)}
                >
                    {option.label}
                </button>
            ))}
        </div>
    );
}
