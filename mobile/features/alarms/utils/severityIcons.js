import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const SEVERITY_ICONS = { critical: OctagonAlert, warning: TriangleAlert, info: Info };
