import { createFakePushService } from '@lineside/dev/push/fakePushService.js';
import { screen } from '@testing-library/react-native';
import { fillIn, tap } from '../support/app/gestures.js';
import { findHeading, startRemoteSite, TOO_WARM } from '../support/app/remoteSite.js';

const QR_LINK = `/connection-editor?mode=remote&host=127.0.0.1&name=Scanned&fingerprint=${'ab'.repeat(32)}`;
const EDITORS = ['mode=remote', 'mode=direct', 'connectionId=bottling'];

/** Opens the editor over the Runner. */
async function openEditor(query, options) {
    const site = await startRemoteSite();
    const push = createFakePushService();
    const alarm = site.gateway.raiseAlarm(TOO_WARM);
    const phone = await site.launch({ services: { createPushService: () => push }, ...options });
    await screen.findByText('Temperature');
    await phone.openLink(`/connection-editor?${query}`);
    await screen.findByLabelText('Name');
    return { scanCode: () => phone.openLink(QR_LINK), tapNotification: () => push.emit(alarm.id, 'bottling') };
}

async function typeInEditor(query, options) {
    const editor = await openEditor(query, options);
    await fillIn({ Name: 'Typed' });
    return editor;
}

describe('a QR link', () => {
    test.each(EDITORS)('asks before it replaces what was typed at %s', async (query) => {
        const { scanCode } = await typeInEditor(query);

        await scanCode();

        expect(screen.getByDisplayValue('Typed')).toBeOnTheScreen();
        expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
    });

    test('is dropped if the person keeps editing', async () => {
        const { scanCode } = await typeInEditor('mode=remote');

        await scanCode();
        await tap('Keep editing');

        expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Typed');
    });

    test('fills the editor in once the person agrees, also at a second scan', async () => {
        const { scanCode } = await typeInEditor('mode=direct');
        await scanCode();
        await tap('Keep editing');

        await scanCode();
        await tap('Discard');

        expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Scanned');
    });

    test('fills an untouched editor in without a question', async () => {
        const { scanCode } = await openEditor('mode=remote');

        await scanCode();

        expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Scanned');
    });
});

describe('a tapped notification', () => {
    test('opens above the editor, which keeps its text', async () => {
        const { tapNotification } = await typeInEditor('mode=remote');

        tapNotification();
        await findHeading(TOO_WARM.text);
        await tap('Back');

        expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Typed');
    });

    test('leaves the text alone when it goes by way of Sign-in', async () => {
        const { tapNotification } = await typeInEditor('mode=direct', { isSignedIn: false });

        tapNotification();
        await tap('Sign in with Lineside');
        await findHeading(TOO_WARM.text);
        await tap('Back');

        expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Typed');
    });

    test('leads past the editor to the Runner only after a question', async () => {
        const { tapNotification } = await typeInEditor('connectionId=bottling');

        tapNotification();
        await tap('Open machine');
        await tap('Keep editing');

        expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Typed');
    });
});
