import Cpu from 'lucide-react-native/icons/cpu';
import RadioTower from 'lucide-react-native/icons/radio-tower';

export const MODE_ICONS = { remote: RadioTower, direct: Cpu };
