import { networkInterfaces } from 'node:os';
import { stringify } from 'node:querystring';
import { Dependencies, Injectable } from '@nestjs/common';
import QRCode from 'qrcode';
import { EnrolmentService } from '../enrolment/enrolment.service.js';
import { PhoneListenerService } from '../phones/phone-listener.service.js';
import { IDENTITY, SETTINGS } from '../tokens.js';

const MAX_CONNECTION_NAME_LENGTH = 40;
const EVERY_ADDRESS = ['all', '0.0.0.0', '::'];

/** A plant PC usually has several networks, and only a person knows which one the phones are on. */
function hostsFor(phoneBind) {
    if (!EVERY_ADDRESS.includes(phoneBind)) {
        return phoneBind === 'none' ? [] : [phoneBind];
    }
    return Object.values(networkInterfaces())
        .flat()
        .filter(({ family, internal }) => family === 'IPv4' && !internal)
        .map(({ address }) => address);
}

/** What a phone needs to reach this gateway, also as a QR code that opens the app's Connection Editor filled in. */
@Injectable()
@Dependencies(SETTINGS, IDENTITY, EnrolmentService, PhoneListenerService)
export class ConnectionCodeService {
    #settings;
    #identity;
    #enrolment;
    #listener;
    #drawn = { link: null, svg: null };

    constructor(settings, identity, enrolment, listener) {
        this.#settings = settings;
        this.#identity = identity;
        this.#enrolment = enrolment;
        this.#listener = listener;
    }

    async describe(chosenHost) {
        const hosts = hostsFor(this.#settings.phoneBind);
        const fields = {
            mode: 'remote',
            host: hosts.includes(chosenHost) ? chosenHost : hosts[0],
            port: this.#listener.port,
            relayId: this.#enrolment.current?.relayId,
            fingerprint: this.#identity.fingerprint,
            // The app's router decodes a link before it parses it, so a "#" here would cut off whatever followed.
            name: this.#enrolment.current?.name.slice(0, MAX_CONNECTION_NAME_LENGTH).toWellFormed(),
        };
        const link = `lineside://connection-editor?${stringify(fields)}`;
        // An open page asks every second.
        if (link !== this.#drawn.link) {
            this.#drawn = { link, svg: await QRCode.toString(link, { type: 'svg' }) };
        }
        return { ...fields, ...this.#drawn, hosts };
    }
}
