import { defineErrors } from '../../errors.js';

export const SERVER_ERRORS = {
    serverUnavailable: 'The server cannot be reached. Check the internet connection and try again.',
    requestNotUnderstood: 'The server did not understand the request. Check its address, and update Lineside.',
    tooManyTries: 'Too many tries. Wait a few minutes and try again.',
    signedOut: 'You are signed out. Sign in again.',
    signInCodeRefused: 'This sign-in has expired or was already used. Sign in again.',
    notAMember: 'Your account has no access to this gateway. Check the connection, or ask its admin for an invitation.',
    enrolmentCodeRefused: 'This code is wrong, expired or already used. Make a new one on the server.',
    enrolmentProofRefused: 'The server could not check the key of this gateway. Update the gateway and try again.',
    gatewayAlreadyEnrolled: 'This gateway is enrolled under another name. Use a code from that entry, or delete it.',
    relayNeedsPro: 'Relay needs Pro licence',
    relayGatewayOffline: 'The gateway is not connected to the server. Check its PC and the internet at the plant.',
    relayBusy: 'The relay is busy. Try again in a moment.',
    relayLimitReached: 'Your account has too many relay connections open. Close Lineside on another device.',
    pushNotOffered: 'This server sends no notifications. Ask its owner to set them up.',
    pushNotRegistered: 'This phone is not registered for notifications. Turn them off and on again.',
};

export const serverError = defineErrors(SERVER_ERRORS, { needPerson: ['signedOut', 'notAMember', 'relayNeedsPro'] });
