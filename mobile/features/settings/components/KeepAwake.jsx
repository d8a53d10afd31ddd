import { useKeepAwake } from 'expo-keep-awake';
import useSetting from '../../../hooks/useSetting';

function WakeLock() {
    // Letting go rejects on Android once the activity is gone, and then there is nothing left to let go of.
    useKeepAwake('panel', { suppressDeactivateWarnings: true });
    return null;
}

export default function KeepAwake() {
    return useSetting('keepAwake') ? <WakeLock /> : null;
}
