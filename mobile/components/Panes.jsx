import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const SIDE_BY_SIDE_NEEDS_WIDTH = 800;
const GAP = 22;

/** Each child is a pane of a page: side by side on a tablet, and one below the other on a phone. */
export default function Panes({ children }) {
    const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_NEEDS_WIDTH;
    return (
        <View style={[styles.stack, isSideBySide && styles.row]}>
            {Children.map(children, (child) => (
                <View style={[styles.stack, isSideBySide && styles.share]}>{child}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: GAP },
    row: { flexDirection: 'row' },
    share: { flex: 1 },
});
