import { fireEventAsync, screen } from '@testing-library/react-native';
import { startGatewayFake } from '../../fakes/gatewayFake.js';
import { createPhoneServerFake } from '../../fakes/phoneServerFake.js';
import { projectFileText } from '../buildProject.js';
import { forThisTest } from './devices.js';
import { tap } from './gestures.js';
import { launchApp } from './launchApp.jsx';

export const RELAY_ID = '7KQ2-9XMD';
export const BY_RELAY_ALONE = { host: '', relayId: RELAY_ID };

export const BOTTLING = {
    tags: [
        { name: 'Temperature', address: '40001', scale: 0.1, unit: '°C' },
        { name: 'Pump', address: '00001', writable: true },
    ],
    elements: [
        { kind: 'numericDisplay', label: 'Temperature', tagId: 'Temperature', format: '0.0' },
        { kind: 'switch', label: 'Pump', tagId: 'Pump' },
    ],
};

export const TOO_WARM = {
    text: 'Filler too warm',
    severity: 'warning',
    tagId: 'Temperature',
    tagName: 'Temperature',
    condition: 'gt',
    threshold: 20,
    valueAtTrigger: 25,
};

/** A gateway fake with a key of its own, which shows 25.0 °C. `hello` changes what it says of itself. */
export async function startBottlingGateway(hello) {
    const values = { Temperature: 250, Pump: false };
    return forThisTest(
        startGatewayFake({ projectText: await projectFileText(BOTTLING), values, isPro: true, ...hello }),
    );
}

/** A gateway fake, and a server fake whose relay leads to it. */
export async function startRemoteSite(hello) {
    const gateway = await startBottlingGateway(hello);
    const server = createPhoneServerFake();
    const { host, port } = gateway.connection;
    server.relayWay = { host, port };

    const fileText = await projectFileText(BOTTLING);
    const saved = (fields) => ({
        id: 'bottling',
        name: 'Bottling',
        mode: 'remote',
        protocol: 'gateway',
        fileText,
        ...gateway.connection,
        ...fields,
    });

    return {
        gateway,
        server,
        /** The saved connection to this gateway, with its project installed. */
        saved,
        /** As `launchApp`, on a phone built for this server, whose browser signs in as soon as it opens. */
        launch({ isSignedIn = true, connections = [saved()], services, secrets, ...options } = {}) {
            const openSignIn = jest.fn(async (url) => server.completeSignIn(url));
            return launchApp({
                connections,
                // So that values stay fresh on a busy machine.
                settings: { pollMs: 5000 },
                secrets: { ...(isSignedIn && server.signedInSecrets()), ...secrets },
                services: {
                    http: (...request) => server.http(...request),
                    browser: { returnUrl: 'lineside://signed-in', openSignIn },
                    config: { serverUrl: server.url, appVersion: '1.0.0' },
                    ...services,
                },
                ...options,
            });
        },
    };
}

export function findHeading(name) {
    return screen.findByRole('heading', { name });
}

/** From Settings. The row and the question's button have the same name. */
export async function signOut() {
    await tap('Sign out');
    await findHeading('Sign out on this device?');
    await fireEventAsync.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
}
