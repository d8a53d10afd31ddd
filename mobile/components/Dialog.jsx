import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import AppText from './AppText';
import Button from './Button';
import Overlay from './Overlay';

/** A question with two equal buttons. Without `onConfirm` it has only the one that cancels. */
export default function Dialog({
    visible = true,
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive = false,
    isBusy = false,
    onConfirm,
    onCancel,
    children,
}) {
    const { t } = useTranslation();
    return (
        <Overlay visible={visible} onClose={onCancel} style={styles.overlay}>
            <View style={styles.dialog}>
                <ScrollView
                    alwaysBounceVertical={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                >
                    <AppText role="heading" preset="section">
                        {title}
                    </AppText>
                    {Boolean(message) && <AppText color={COLORS.secondary}>{message}</AppText>}
                    {children}
                </ScrollView>
                <View style={styles.buttons}>
                    <Button
                        label={cancelLabel ?? t('cancel')}
                        variant="secondary"
                        style={styles.button}
                        onPress={onCancel}
                    />
                    {onConfirm && (
                        <Button
                            label={confirmLabel}
                            variant={isDestructive ? 'danger' : 'primary'}
                            isBusy={isBusy}
                            style={styles.button}
                            onPress={onConfirm}
                        />
                    )}
                </View>
            </View>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    overlay: { justifyContent: 'center' },
    dialog: {
        width: '92%',
        maxWidth: 340,
        maxHeight: '90%',
        padding: 22,
        gap: 20,
        borderRadius: 20,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.raised,
    },
    content: { gap: 10 },
    buttons: { flexDirection: 'row', gap: 10 },
    button: { flex: 1, paddingHorizontal: 8 },
});
