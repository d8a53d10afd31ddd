import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';

/** A switch that is neither on nor off has no "other way", so the operator says which is meant. */
export default function StateChoice({ wording: { element, t }, onSubmit }) {
    return (
        <>
            <AppText>{t('choice.question')}</AppText>
            <View style={styles.choices}>
                <Button
                    label={t('choice.off')}
                    variant="secondary"
                    style={styles.choice}
                    onPress={() => onSubmit(element.offValue)}
                />
                <Button
                    label={t('choice.on')}
                    variant="secondary"
                    style={styles.choice}
                    onPress={() => onSubmit(element.onValue)}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    choices: { flexDirection: 'row', gap: 10 },
    choice: { flex: 1 },
});
