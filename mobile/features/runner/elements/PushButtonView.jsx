import CircleDot from 'lucide-react-native/icons/circle-dot';
import Pointer from 'lucide-react-native/icons/pointer';
import { StyleSheet, View } from 'react-native';
import { COLORS, faded } from '../../../constants/colors';
import ButtonFace, { pillOf, PRESSED_BUTTON } from './ButtonFace';
import DisabledCover from './DisabledCover';
import { isOnAt } from './elementState';
import { spokenProps } from './spokenProps';
import { inkOf, surfaceOf } from './surfaces';
import TapTarget from './TapTarget';
import useHoldGesture from './useHoldGesture';

function HoldTarget({ view, style, ...viewProps }) {
    const { isDown, handlers } = useHoldGesture(view);
    return (
        <View
            accessible
            accessibilityHint={view.t('hint.hold')}
            style={[style, isDown && PRESSED_BUTTON]}
            {...handlers}
            {...viewProps}
        />
    );
}

/** It lights up while the device holds its on value, not when it is touched. */
export default function PushButtonView({ view }) {
    const { element, tag, value, quality, isOperable, t } = view;
    const isHold = element.action === 'hold';
    const isLit = quality === 'good' && isOnAt(element, tag, value) === true;
    const restingCaption = isHold ? t('button.hold') : '';
    const restingIconColor = isOperable ? COLORS.accentText : COLORS.secondary;
    const targetProps = {
        role: 'button',
        ...spokenProps(view, isLit ? t('state.on') : ''),
        style: [surfaceOf(view), pillOf(view), isOperable && !view.isPending && styles.ready, isLit && styles.lit],
    };
    const face = (
        <>
            <ButtonFace
                view={view}
                icon={isHold ? Pointer : CircleDot}
                caption={isLit ? t('state.on') : restingCaption}
                color={inkOf(view, isOperable ? COLORS.text : COLORS.secondary)}
                iconColor={isLit ? COLORS.running : restingIconColor}
            />
            {!isOperable && <DisabledCover />}
        </>
    );
    if (isHold) {
        return (
            <HoldTarget view={view} {...targetProps}>
                {face}
            </HoldTarget>
        );
    }
    return (
        <TapTarget pressedStyle={PRESSED_BUTTON} onTap={view.onTap} {...targetProps}>
            {face}
        </TapTarget>
    );
}

const styles = StyleSheet.create({
    ready: { backgroundColor: faded(COLORS.accent, 0.2), borderColor: faded(COLORS.accent, 0.6) },
    lit: { backgroundColor: faded(COLORS.running, 0.16), borderColor: COLORS.running },
});
