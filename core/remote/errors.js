import { defineErrors } from '../errors.js';

export const REMOTE_ERRORS = {
    gatewayUnreachable: 'Could not reach the gateway. Check the address and port, and that its PC is on.',
    relayUnreachable: 'Could not reach the gateway through the relay. Check this device’s internet connection.',
    fingerprintMismatch:
        'The gateway’s fingerprint is not the saved one, so nothing was sent to it. Compare it with the Manager page, and confirm a new one only in the Connection Editor.',
    notAGateway: 'What answered is not a Lineside gateway. Check the address and port.',
    gatewayVersionDiffers: 'The app and the gateway are of different versions. Update the older one.',
    gatewayBadMessage: 'The gateway sent a message that cannot be read. Update the app and the gateway.',
    gatewayStopped: 'The gateway was shut down or is restarting.',
    gatewaySilent: 'The gateway did not answer in time. Check the network.',
    linkLagging: 'The link to the gateway fell too far behind. Check the network.',
    ticketRefused: 'The gateway did not accept your sign-in. Check that it is enrolled and that its clock is right.',
    ticketExpired: 'Your access to this gateway has run out. Connect to the internet to renew it.',
    accessChanged: 'Your access to this gateway was changed or ended.',

    gatewayHasNoProject: 'The gateway has no project yet. Install one on its Manager page.',
    projectChanged: 'The gateway runs a different project now. Import it to see values and operate again.',
    viewerRole: 'As a viewer you can watch, but not operate or acknowledge. An admin can change your role.',
    remoteControlOff: 'Remote control is switched off on the gateway’s Manager page.',
    writeNotInProject: 'No control of the project makes this write, so nothing was written.',
    commandTooLate: 'The command reached the gateway too late, so it was dropped.',
    gatewayWriteUnanswered: 'The gateway did not answer. The write may have been applied, so check the machine.',
    gatewayStorageFailed: 'The gateway cannot save to its disk. Free some space on its PC.',

    noDeviceToken:
        'This device got no address for notifications. Check the internet connection, or ask who published the app.',
};

export const remoteError = defineErrors(REMOTE_ERRORS, {
    needPerson: ['fingerprintMismatch', 'gatewayVersionDiffers'],
});
