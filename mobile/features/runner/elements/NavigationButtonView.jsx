import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { COLORS } from '../../../constants/colors';
import ButtonFace, { pillOf, PRESSED_BUTTON } from './ButtonFace';
import { surfaceOf } from './surfaces';
import TapTarget from './TapTarget';

export default function NavigationButtonView({ view }) {
    return (
        <TapTarget
            role="link"
            aria-label={view.name}
            style={[surfaceOf(view), pillOf(view)]}
            pressedStyle={PRESSED_BUTTON}
            onTap={view.onTap}
        >
            <ButtonFace
                view={view}
                icon={ChevronRight}
                isIconLast
                color={COLORS.text}
                iconColor={COLORS.sectionLabel}
            />
        </TapTarget>
    );
}
