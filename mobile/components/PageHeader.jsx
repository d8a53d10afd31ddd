import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import AppText from './AppText';

/** A tab's header: a dim `caption` over a large title, with `children` at the trailing edge. */
export default function PageHeader({ caption, title, children }) {
    return (
        <View style={styles.header}>
            <View style={styles.text}>
                <AppText preset="secondary" color={COLORS.secondary} numberOfLines={1}>
                    {caption}
                </AppText>
                <AppText role="heading" preset="pageTitle" numberOfLines={1} adjustsFontSizeToFit>
                    {title}
                </AppText>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { paddingTop: 20, paddingBottom: 14, flexDirection: 'row', alignItems: 'center', gap: 10 },
    text: { flex: 1 },
});
