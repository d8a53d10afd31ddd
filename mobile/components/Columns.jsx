import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Sets its children, such as two buttons or two fields, side by side at equal widths. */
export default function Columns({ children }) {
    return (
        <View style={styles.row}>
            {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 10 },
    column: { flex: 1 },
});
