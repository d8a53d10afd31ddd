import { StyleSheet, View } from 'react-native';

/** An icon on a round ground. */
export default function Disc({ size, icon: Icon, fill, ink, style }) {
    return (
        <View style={[styles.disc, { width: size, height: size, backgroundColor: fill }, style]}>
            {Icon && <Icon size={size / 2} strokeWidth={2.5} color={ink} />}
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
