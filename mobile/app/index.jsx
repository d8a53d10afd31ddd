import { Redirect } from 'expo-router';
import { useState } from 'react';
import StartScreen from '../features/connections/components/StartScreen';
import useConnections from '../features/connections/hooks/useConnections';
import useProject from '../features/connections/hooks/useProject';
import useSetting from '../hooks/useSetting';

export default function StartRoute() {
    const hasConnections = useConnections().length > 0;
    const lastConnectionId = useSetting('lastConnectionId');
    const lastProject = useProject(lastConnectionId);
    // Going back from the very first Runner ends here, and must not open that Runner again.
    const [isLaunch] = useState(hasConnections);

    if (!hasConnections) {
        return <StartScreen />;
    }
    return <Redirect href={isLaunch && lastProject ? `/runner/${lastConnectionId}` : '/connections'} />;
}
