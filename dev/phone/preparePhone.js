import { seedApp } from '@lineside/preview/seedApp';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { demoSeed } from '../bridge/demoSeed.js';
import { createDevNotifications } from './devNotifications';
import { onComputer, urlOnComputer } from './onComputer';

const INSTALLATION_KEY = 'dev.installationId';

/** Installs the demo on the first launch. Gives an id that lasts until the app's data is cleared. */
async function install(services, demoPlc) {
    const knownId = await AsyncStorage.getItem(INSTALLATION_KEY);
    if (knownId) {
        return knownId;
    }
    const { crypto } = services.platform;
    if (demoPlc) {
        await seedApp(services, await demoSeed({ wayIn: () => demoPlc }, crypto));
    }
    const id = crypto.randomUuid();
    await AsyncStorage.setItem(INSTALLATION_KEY, id);
    return id;
}

/** Turns the phone's own services towards `npm run dev`. `hostUri` is where this phone found Metro. */
export async function preparePhone(services, { hostUri, extra }) {
    const { serverUrl, demoPlc } = extra.setup;
    const computer = new URL(`http://${hostUri}`).hostname;
    const token = await install(services, demoPlc);
    const feedUrl = urlOnComputer(`${serverUrl}/pushes/${token}`, computer).replace('http', 'ws');
    return {
        ...onComputer(services, computer),
        notifications: createDevNotifications(services.notifications, {
            token,
            feedUrl,
            clock: services.platform.clock,
        }),
        config: { ...services.config, serverUrl },
    };
}
