import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../constants/colors';
import { GUTTER, READABLE_WIDTH } from '../constants/layout';
import useBottomClearance from '../hooks/useBottomClearance';

/**
 * A screen's frame: a fixed `header`, the content, and a fixed `footer` that stays above the keyboard. All three
 * share a column of readable width, unless the page `isWide`.
 *
 * A page that brings its own list sets `scrolls={false}`, and pads the list's end by `useBottomClearance()`.
 */
export default function Page({ header, footer, scrolls = true, isWide = false, children }) {
    const { top, left, right } = useSafeAreaInsets();
    const clearance = useBottomClearance();
    const column = [styles.column, !isWide && styles.readable];
    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[styles.page, { paddingTop: top, paddingHorizontal: Math.max(left, right) }]}
        >
            {header && <View style={column}>{header}</View>}
            {scrolls ? (
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[column, styles.content, { paddingBottom: footer ? GUTTER : clearance }]}
                >
                    {children}
                </ScrollView>
            ) : (
                <View style={[column, styles.fixedContent]}>{children}</View>
            )}
            {footer && (
                <View style={[styles.footer, { paddingBottom: clearance - 8 }]}>
                    <View style={[column, styles.footerContent]}>{footer}</View>
                </View>
            )}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: COLORS.background },
    column: { width: '100%', alignSelf: 'center', paddingHorizontal: GUTTER },
    readable: { maxWidth: READABLE_WIDTH + 2 * GUTTER },
    content: { flexGrow: 1, paddingTop: 8, gap: 22 },
    fixedContent: { flex: 1 },
    footer: { paddingTop: 12, borderTopWidth: 1, borderTopColor: COLORS.border },
    footerContent: { gap: 10 },
});
