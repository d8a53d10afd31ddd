import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import IconWell from '../../../components/IconWell';
import { COLORS } from '../../../constants/colors';
import useAccount from '../../account/hooks/useAccount';
import { MODE_ICONS } from '../utils/modeIcons';

const MODES = ['remote', 'direct'];

/** The two ways to add a connection. `onChosen` comes just before the chosen one opens. */
export default function ModeChoices({ onChosen }) {
    const { t } = useTranslation('connections');
    const router = useRouter();
    const { session } = useAccount();

    function handleChoose(mode) {
        onChosen?.();
        router.navigate(mode === 'remote' && !session ? '/sign-in' : `/connection-editor?mode=${mode}`);
    }

    return (
        <View style={styles.choices}>
            {MODES.map((mode) => (
                <Pressable
                    key={mode}
                    role="button"
                    aria-label={t(`choices.${mode}.title`)}
                    accessibilityHint={t(`choices.${mode}.hint`)}
                    style={({ pressed }) => [styles.choice, pressed && styles.pressed]}
                    onPress={() => handleChoose(mode)}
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
