import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import { COLORS } from '../../../constants/colors';

/** A card of rows, with a hairline between each two. */
export default function SettingsSection({ title, children }) {
    return (
        <Card title={title} style={styles.card}>
            {Children.toArray(children).map((row, index) => (
                <View key={row.key} style={index > 0 && styles.divided}>
                    {row}
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: 0, paddingHorizontal: 16, gap: 0 },
    divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: COLORS.border },
});
