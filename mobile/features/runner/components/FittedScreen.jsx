import { StyleSheet, View } from 'react-native';
import useSize from '../hooks/useSize';
import { fitScreen } from '../utils/fitScreen';

// Nothing scrolls here, so a hold waits only long enough to tell a press from a swipe.
const HOLD_DELAY_MS = 120;

/** A screen as it was designed. It depicts a machine, so left is left in every language. */
export default function FittedScreen({ screen, estimatedSpace, renderElement }) {
    const [space, handleLayout] = useSize(estimatedSpace);
    const fit = fitScreen(screen, space);
    const scale = Math.max(1, fit.scale);
    return (
        <View testID="fitted-screen" style={styles.space} onLayout={handleLayout}>
            <View style={[styles.placed, { width: fit.width, height: fit.height }]}>
                {screen.elements.map((element) => {
                    const { left, top, width, height } = fit.boxOf(element);
                    return (
                        <View key={element.id} style={[styles.placed, { left, top }]}>
                            {renderElement(element, { width, height, scale, holdDelayMs: HOLD_DELAY_MS })}
                        </View>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    space: { flex: 1, alignItems: 'center' },
    placed: { position: 'absolute', pointerEvents: 'box-none' },
});
