import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { COLORS, faded } from '../constants/colors';

export const OUTLINE = faded(COLORS.sectionLabel, 0.5);

/** A line drawing on a 350 × 220 canvas. It takes the height that the page has to spare. */
export default function Drawing({ children }) {
    return (
        <View aria-hidden style={styles.frame}>
            <Svg width="100%" height="100%" viewBox="0 0 350 220" style={StyleSheet.absoluteFill}>
                <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
                    {children}
                </G>
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flexGrow: 1, minHeight: 80, width: '100%', maxWidth: 440, alignSelf: 'center' },
});
