import { StyleSheet, View } from 'react-native';
import useRuntime from '../../../hooks/useRuntime';
import { pointOf } from '../elements/touches';

/**
 * Shows the tap filter every touch on its way to its target, and takes none. It wraps the whole app, since a double
 * tap can begin on a toast, or on the button that opens the Runner, and end on a control.
 */
export default function TouchWatcher({ children }) {
    const { taps } = useRuntime();

    function handleTouch(event) {
        taps.noteTouch(pointOf(event));
        return false;
    }

    return (
        <View style={styles.app} onStartShouldSetResponderCapture={handleTouch}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    app: { flex: 1 },
});
