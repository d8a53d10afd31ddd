import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LightbulbOff from 'lucide-react-native/icons/lightbulb-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { COLORS, faded, SEVERITY_COLORS } from '../../../constants/colors';
import { worstAlarmAt } from './alarmLimits';
import Disc from './Disc';
import { isOnAt } from './elementState';
import { inkOf } from './surfaces';
import Tile from './Tile';
import { stateValue } from './tileValues';

function Bulb({ view, litIcon, color, size }) {
    if (view.value === null) {
        return <Disc size={size} fill={COLORS.softFill} />;
    }
    const isOn = isOnAt(view.element, view.tag, view.value);
    if (isOn === null) {
        return <CircleQuestionMark size={size} color={inkOf(view, COLORS.warning)} />;
    }
    if (!isOn) {
        return <Disc size={size} icon={LightbulbOff} fill={COLORS.track} ink={COLORS.sectionLabel} />;
    }
    const glow = view.quality === 'good' && { boxShadow: `0 0 0 3px ${faded(color, 0.2)}` };
    return <Disc size={size} icon={litIcon} fill={inkOf(view, color)} ink={COLORS.onStatus} style={glow} />;
}

/** A lamp is lit in the running colour, unless its value is one that raises an alarm. */
export default function LampView({ view }) {
    const state = stateValue(view);
    const alarm = worstAlarmAt(view.alarms, view.value);
    const color = alarm ? SEVERITY_COLORS[alarm.severity] : state?.color;
    const render = (size) => <Bulb view={view} litIcon={alarm ? TriangleAlert : Lightbulb} color={color} size={size} />;
    return (
        <Tile
            view={view}
            role="img"
            value={state && { ...state, color }}
            accessory={{ height: 28, aspect: 1, render }}
        />
    );
}
