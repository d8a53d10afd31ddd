import { worstAlarmAt } from '@lineside/mobile/features/runner/elements/alarmLimits';
import Banner from '../../../components/Banner';
import Checkbox from '../../../components/Checkbox';
import FieldNote from '../../../components/FieldNote';
import NumberInput from '../../../components/NumberInput';
import SegmentedTabs from '../../../components/SegmentedTabs';
import SidePanel from '../../../components/SidePanel';
import TextInput from '../../../components/TextInput';
import { choicesOf } from '../../../constants/choices';
import { SEVERITY_TONES } from '../../alarms/utils/alarmWords';
import styles from './preview.module.css';

const QUALITIES = choicesOf({ good: 'Live', stale: 'Link lost', bad: 'Unreadable' });

function ValueControl({ tag, ...controlProps }) {
    if (tag.dataType === 'bool') {
        return <Checkbox isBare {...controlProps} />;
    }
    return tag.dataType === 'string' ? <TextInput {...controlProps} /> : <NumberInput {...controlProps} />;
}

/** A control for each tag on the screen, and the alarm that its value would raise. */
export default function ValuesPanel({ bound, plant, quality, onQuality }) {
    const byTag = Map.groupBy(bound, ({ tag }) => tag);

    function renderTag([tag, uses]) {
        const value = plant.values.get(tag.id);
        const setValue = (next) => plant.setValue(tag.id, next);
        const ranged = uses.find(({ element }) => element.min < element.max)?.element;
        const alarm =
            quality === 'good' &&
            ['number', 'boolean'].includes(typeof value) &&
            worstAlarmAt(uses[0].alarms ?? [], value);
        return (
            <div key={tag.id} className={styles.tag}>
                <label className={styles.value}>
                    <span className={styles.name}>
                        {tag.name} <span className="secondary">{tag.unit}</span>
                    </span>
                    <ValueControl tag={tag} label={tag.name} value={value} onChange={setValue} />
                </label>
                {ranged && (
                    <input
                        type="range"
                        aria-label={`${tag.name} slider`}
                        min={ranged.min}
                        max={ranged.max}
                        step={(ranged.max - ranged.min) / 100}
                        value={Number(value) || 0}
                        onChange={(event) => setValue(event.target.valueAsNumber)}
                    />
                )}
                {alarm && <Banner tone={SEVERITY_TONES[alarm.severity]} message={alarm.text} />}
            </div>
        );
    }

    return (
        <SidePanel title="Values">
            <SegmentedTabs label="Quality" options={QUALITIES} value={quality} onChange={onQuality} />
            <FieldNote
                hint={
                    bound.length > 0
                        ? 'Set values here, or use the controls on the screen. Nothing reaches a device.'
                        : 'No element on this screen has a tag yet.'
                }
            />
            {[...byTag].map(renderTag)}
        </SidePanel>
    );
}
