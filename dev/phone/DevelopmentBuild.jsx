import App from '@lineside/mobile/App';
import { createPhoneServices } from '@lineside/mobile/services/phone/phoneServices';
import Constants from 'expo-constants';
import { Suspense, use } from 'react';
import { preparePhone } from './preparePhone';

const preparing = preparePhone(createPhoneServices(), Constants.expoConfig);

function PreparedApp() {
    return <App services={use(preparing)} />;
}

export default function DevelopmentBuild() {
    return (
        <Suspense>
            <PreparedApp />
        </Suspense>
    );
}
