import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { StyleSheet } from 'react-native';
import { COLORS, faded, SEVERITY_COLORS } from '../../../constants/colors';
import { worstAlarmAt } from './alarmLimits';
import Disc from './Disc';
import { isOnAt } from './elementState';
import { inkOf } from './surfaces';
import Tile from './Tile';
import { stateValue } from './tileValues';

function Bulb({ view, color, size }) {
    const isOn = isOnAt(view.element, view.tag, view.value);
    if (isOn) {
        const glow = view.quality === 'good' && { boxShadow: `0 0 0 3px ${faded(color, 0.2)}` };
        return <Disc size={size} icon={Check} fill={inkOf(view, color)} ink={COLORS.onStatus} style={glow} />;
    }
    if (isOn === null && view.value !== null) {
        return <CircleQuestionMark size={size} color={inkOf(view, COLORS.warning)} />;
    }
    return <Disc size={size} style={[styles.unlit, isOn === null && styles.unknown]} />;
}

/** A lamp is lit in the running colour, unless its value is one that raises an alarm. */
export default function LampView({ view }) {
    const state = stateValue(view);
    const alarm = worstAlarmAt(view.alarms, view.value);
    const color = alarm ? SEVERITY_COLORS[alarm.severity] : state?.color;
    return (
        <Tile
            view={view}
            role="img"
            value={state && { ...state, color }}
            accessory={{ height: 26, aspect: 1, render: (size) => <Bulb view={view} color={color} size={size} /> }}
        />
    );
}

const styles = StyleSheet.create({
    unlit: { borderWidth: 2, borderColor: faded(COLORS.text, 0.35) },
    unknown: { borderStyle: 'dotted' },
});
