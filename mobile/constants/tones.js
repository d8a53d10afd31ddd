import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { COLORS } from './colors';

/** How a banner or a toast shows what kind of news it brings. */
export const TONES = {
    info: { color: COLORS.info, icon: Info },
    good: { color: COLORS.good, icon: CircleCheck },
    warning: { color: COLORS.warning, icon: TriangleAlert },
    error: { color: COLORS.error, icon: CircleAlert },
};
