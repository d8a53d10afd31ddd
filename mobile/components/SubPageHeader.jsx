import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import useGoBack from '../hooks/useGoBack';
import AppText from './AppText';
import IconButton from './IconButton';

/** A back button and a title, with `children` at the trailing edge. */
export default function SubPageHeader({ title, caption, onBack, children }) {
    const { t } = useTranslation();
    const goBack = useGoBack();
    return (
        <View style={styles.header}>
            <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack ?? goBack} />
            <View style={styles.text}>
                <AppText
                    role="heading"
                    preset="cardTitle"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    minimumFontScale={0.8}
                >
                    {title}
                </AppText>
                {Boolean(caption) && (
                    <AppText preset="secondary" color={COLORS.secondary} numberOfLines={1}>
                        {caption}
                    </AppText>
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { paddingVertical: 12, flexDirection: 'row', alignItems: 'center', gap: 12 },
    text: { flex: 1 },
});
