import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { FONTS } from '../../../utils/textPresets';
import FixedText from './FixedText';
import StateNote, { NoteIcon, noteWidth } from './StateNote';
import { clamp, fitWords, LINE_HEIGHT, MIN_FONT_SIZE } from './textFit';

const ICON_NEEDS_WIDTH = 120;
const MAX_RADIUS = 32;
const GAP = 8;

export const PRESSED_BUTTON = { transform: [{ scale: 0.94 }] };

export function pillOf({ width, height }) {
    return [styles.pill, { width, height, borderRadius: Math.min(MAX_RADIUS, width / 2, height / 2) }];
}

/** A note without words, the lock or the shield, takes the place of the button's own icon. */
function FaceIcon({ icon: Icon, mark, isPending, size, color }) {
    if (isPending) {
        return <ActivityIndicator size="small" color={COLORS.accentText} />;
    }
    return mark ? <NoteIcon note={mark} size={size} /> : <Icon size={size} color={color} />;
}

/** A button's name, over its note or else a `caption`. It takes no touches, so that they land on the button itself. */
export default function ButtonFace({ view, icon, isIconLast = false, caption, color, iconColor = color }) {
    const { name, note, isPending, width, height, scale } = view;
    const maxSize = clamp(height * 0.32, MIN_FONT_SIZE, 15 * scale);
    const captionSize = Math.max(MIN_FONT_SIZE, maxSize * 0.74);
    const iconSize = maxSize * 1.25;
    const hasIcon = width >= ICON_NEEDS_WIDTH * scale;
    const isNoteBelow = Boolean(note?.text);
    const mark = isNoteBelow ? null : note;
    const isNoteBeside = mark !== null && !hasIcon;
    const innerWidth = width - 2 * Math.min(width * 0.08, 18) - (hasIcon ? iconSize + GAP : 0);
    const fit = fitWords(name, {
        width: innerWidth - (isNoteBeside ? noteWidth('', captionSize) + GAP / 2 : 0),
        height: height - GAP - (isNoteBelow || caption ? captionSize * LINE_HEIGHT : 0),
        maxSize,
    });
    return (
        <View style={[styles.face, isIconLast && styles.reversed]}>
            {hasIcon && <FaceIcon icon={icon} mark={mark} isPending={isPending} size={iconSize} color={iconColor} />}
            <View style={[{ maxWidth: innerWidth }, !hasIcon && styles.centred]}>
                <View style={styles.nameRow}>
                    <FixedText
                        {...fit}
                        font={FONTS.semibold}
                        color={color}
                        style={[styles.name, !hasIcon && styles.alone]}
                    >
                        {name}
                    </FixedText>
                    {isNoteBeside && <StateNote note={note} size={captionSize} width={innerWidth} />}
                </View>
                {isNoteBelow && <StateNote note={note} size={captionSize} width={innerWidth} />}
                {!isNoteBelow && Boolean(caption) && (
                    <FixedText size={captionSize} color={iconColor}>
                        {caption}
                    </FixedText>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: { alignItems: 'center', justifyContent: 'center' },
    face: { flexDirection: 'row', alignItems: 'center', gap: GAP, pointerEvents: 'none' },
    reversed: { flexDirection: 'row-reverse' },
    centred: { alignItems: 'center' },
    nameRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: GAP / 2 },
    name: { flexShrink: 1 },
    alone: { textAlign: 'center' },
});
