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
            accessory={{ height: 30, aspect: TOGGLE_ASPECT, render: renderToggle }}
        />
    );
}

const styles = StyleSheet.create({
    inert: { opacity: 0.5 },
});
