import { StyleSheet } from 'react-native';
import DisabledCover from './DisabledCover';
import InlineHead from './InlineHead';
import { spokenProps } from './spokenProps';
import StackedHead from './StackedHead';
import { surfaceOf } from './surfaces';
import TapTarget from './TapTarget';
import { cardOf, isInline } from './tileLayout';

const NO_VALUE = { words: '–' };

/**
 * The card that every element with a value is drawn in. It arranges itself to suit its size.
 *
 * - `value` is `{ number, unit, color }`, `{ words, color }`, or null while there is none.
 * - `accessory` is `{ height, aspect, render(height), spoken }`, and stands after the value.
 * - `children` fill the lowest `footerHeight` of the card.
 */
export default function Tile({ view, value, accessory, footerHeight = 0, children, ...targetProps }) {
    const card = cardOf(view);
    const headHeight = Math.max(1, card.innerHeight - footerHeight);
    const Head = isInline(card, headHeight) ? InlineHead : StackedHead;
    const valueText = value && (value.words ?? `${value.number} ${value.unit}`.trim());
    return (
        <TapTarget
            {...spokenProps(view, valueText, accessory?.spoken)}
            style={[surfaceOf(view), card.frame, styles.tile]}
            onTap={view.onTap}
            {...targetProps}
        >
            <Head view={view} card={card} height={headHeight} value={value ?? NO_VALUE} accessory={accessory} />
            {children}
            {view.isControl && !view.isOperable && <DisabledCover />}
        </TapTarget>
    );
}

const styles = StyleSheet.create({
    tile: { justifyContent: 'space-between' },
});
