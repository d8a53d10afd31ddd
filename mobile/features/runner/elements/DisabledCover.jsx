import { StyleSheet, View } from 'react-native';

/**
 * Android gives no touch to a view that is announced as disabled, only to its children. Without this child, a tap on a
 * greyed control would get no reason, and would fall through to an element beneath it.
 */
export default function DisabledCover() {
    return <View testID="disabled-cover" collapsable={false} style={StyleSheet.absoluteFill} />;
}
