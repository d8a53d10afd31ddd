import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';

/** A switch that is neither on nor off has no "other way", so the operator says which is meant. */
export default function StateChoice({ wording: { element, t }, onSubmit }) {
    return (
        <>
            <AppText>{t('choice.question')}</AppText>
            <Columns>
                <Button label={t('choice.off')} variant="secondary" onPress={() => onSubmit(element.offValue)} />
                <Button label={t('choice.on')} variant="secondary" onPress={() => onSubmit(element.onValue)} />
            </Columns>
        </>
    );
}
