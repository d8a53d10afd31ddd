import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { StyleSheet, View } from 'react-native';
import Toggle, { TOGGLE_ASPECT } from '../../../components/Toggle';
import { COLORS } from '../../../constants/colors';
import { isOnAt } from './elementState';
import { inkOf } from './surfaces';
import Tile from './Tile';
import { stateValue } from './tileValues';

/** Shows what the device holds. The thumb moves when that changes, not when it is tapped. */
export default function SwitchView({ view }) {
    const isOn = isOnAt(view.element, view.tag, view.value);
    const isNeither = isOn === null && view.value !== null;
    const renderDoubt = (size) => <CircleQuestionMark size={size} color={inkOf(view, COLORS.warning)} />;
    const renderToggle = (height) => (
        <View style={!view.isOperable && styles.inert}>
            <Toggle value={isOn} height={height} color={inkOf(view, COLORS.running)} isBusy={view.isPending} />
        </View>
    );
    return (
        <Tile
            view={view}
            role="switch"
            aria-checked={isOn ?? 'mixed'}
            value={stateValue(view)}
            accessory={{
                height: 30,
                aspect: isNeither ? 1 : TOGGLE_ASPECT,
                render: isNeither ? renderDoubt : renderToggle,
            }}
        />
    );
}

const styles = StyleSheet.create({
    inert: { opacity: 0.5 },
});
