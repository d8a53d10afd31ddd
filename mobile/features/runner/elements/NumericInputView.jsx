import Pencil from 'lucide-react-native/icons/pencil';
import { COLORS, faded } from '../../../constants/colors';
import Disc from './Disc';
import Tile from './Tile';
import { numberValue } from './tileValues';

const PENCIL = {
    height: 30,
    aspect: 1,
    render: (size) => <Disc size={size} icon={Pencil} fill={faded(COLORS.accent, 0.25)} ink={COLORS.accentText} />,
};

export default function NumericInputView({ view }) {
    const { isOperable, t } = view;
    const value = numberValue(view);
    return (
        <Tile
            view={view}
            role="button"
            accessibilityHint={t('hint.input')}
            value={isOperable ? { ...value, color: COLORS.accentText } : value}
            accessory={isOperable ? PENCIL : null}
        />
    );
}
