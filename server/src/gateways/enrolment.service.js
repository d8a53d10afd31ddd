import { createPublicKey, verify } from 'node:crypto';
import { enrolmentProofText } from '@lineside/core/remote/server/enrolment.js';
import { ENROLMENT_CODE_LENGTH } from '@lineside/core/remote/server/identifiers.js';
import { Dependencies, Injectable } from '@nestjs/common';
import { EntityManager, MoreThan, Not } from 'typeorm';
import { AttemptLimit } from '../common/attempt-limit.js';
import { CLOCK } from '../common/providers.js';
import { hashOf, newToken, newTypedCode } from '../common/secrets.js';
import { dateIn, dateNow, DAY_MS } from '../common/time.js';
import { Refusal } from '../http/refusal.js';
import { Gateway } from './gateways.entities.js';
import { LicencesService } from './licences.service.js';

export const NO_ENROLMENT_CODE = { enrolmentCodeHash: null, enrolmentCodeExpiresAt: null };
const MIN_KEY_BITS = 2048;

function readKey(publicKey) {
    try {
        return createPublicKey({ key: Buffer.from(publicKey, 'base64'), format: 'der', type: 'spki' });
    } catch {
        throw new Refusal('enrolmentProofRefused');
    }
}

// Without the proof, anybody could enrol another plant's fingerprint and be handed tickets that open that plant.
function provenFingerprint({ code, publicKey, signature }) {
    const key = readKey(publicKey);
    const isProven =
        key.asymmetricKeyType === 'rsa' &&
        key.asymmetricKeyDetails.modulusLength >= MIN_KEY_BITS &&
        verify('sha256', Buffer.from(enrolmentProofText(code)), key, Buffer.from(signature, 'base64'));
    if (!isProven) {
        throw new Refusal('enrolmentProofRefused');
    }
    return hashOf(key.export({ format: 'der', type: 'spki' }));
}

@Injectable()
@Dependencies(EntityManager, CLOCK, LicencesService)
export class EnrolmentService {
    #perAddress = new AttemptLimit(30);

    constructor(db, clock, licences) {
        this.db = db;
        this.clock = clock;
        this.licences = licences;
    }

    /** A gateway that is enrolled stays so until the new code is used. */
    async makeCode({ id }) {
        const code = newTypedCode(ENROLMENT_CODE_LENGTH);
        const changes = { enrolmentCodeHash: hashOf(code), enrolmentCodeExpiresAt: dateIn(this.clock, DAY_MS) };
        await this.db.update(Gateway, { id }, changes);
        return code;
    }

    async enrol(request, address) {
        await this.#perAddress.count(address);
        const hasCode = {
            enrolmentCodeHash: hashOf(request.code),
            enrolmentCodeExpiresAt: MoreThan(dateNow(this.clock)),
        };
        const gateway = await this.db.findOneBy(Gateway, hasCode);
        if (!gateway) {
            throw new Refusal('enrolmentCodeRefused');
        }
        const fingerprint = provenFingerprint(request);
        if (await this.db.existsBy(Gateway, { fingerprint, id: Not(gateway.id) })) {
            throw new Refusal('gatewayAlreadyEnrolled');
        }
        const token = newToken();
        const enrolled = { ...NO_ENROLMENT_CODE, fingerprint, tokenHash: hashOf(token) };
        await this.db.transaction(async (transaction) => {
            const { affected } = await transaction.update(Gateway, hasCode, enrolled);
            if (affected === 0) {
                throw new Refusal('enrolmentCodeRefused');
            }
            await this.licences.tieTrialToKey(gateway.id, transaction);
        });
        await this.#perAddress.forgive(address);
        return { name: gateway.name, relayId: gateway.relayId, token };
    }
}
