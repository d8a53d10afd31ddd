import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import IconWell from '../../../components/IconWell';
import { COLORS } from '../../../constants/colors';
import { MODE_ICONS } from '../utils/modeIcons';

const CHOICES = [
    { mode: 'remote', href: '/sign-in' },
    { mode: 'direct', href: '/connection-editor?mode=direct' },
];

/** The two ways to add a connection. `onChosen` comes just before the chosen one opens. */
export default function ModeChoices({ onChosen }) {
    const { t } = useTranslation('connections');
    const router = useRouter();

    function handleChoose(href) {
        onChosen?.();
        router.navigate(href);
    }

    return (
        <View style={styles.choices}>
            {CHOICES.map(({ mode, href }) => (
                <Pressable
                    key={mode}
                    role="button"
                    aria-label={t(`choices.${mode}.title`)}
                    accessibilityHint={t(`choices.${mode}.hint`)}
                    style={({ pressed }) => [styles.choice, pressed && styles.pressed]}
                    onPress={() => handleChoose(href)}
                >
                    <IconWell icon={MODE_ICONS[mode]} size={48} />
                    <View style={styles.text}>
                        <AppText preset="section">{t(`choices.${mode}.title`)}</AppText>
                        <AppText preset="secondary" color={COLORS.secondary}>
                            {t(`choices.${mode}.hint`)}
                        </AppText>
                    </View>
                    <ChevronRight size={20} color={COLORS.sectionLabel} />
                </Pressable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    choices: { gap: 12 },
    choice: {
        padding: 16,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 14,
        borderRadius: 20,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.card,
    },
    text: { flex: 1, gap: 4 },
    pressed: { opacity: 0.7 },
});
