import { Dependencies, Injectable } from '@nestjs/common';
import { EntityManager, IsNull } from 'typeorm';
import { CLOCK } from '../common/providers.js';
import { dateIn, dateNow, DAY_MS } from '../common/time.js';
import { FormProblem, pageNotFound } from '../http/problems.js';
import { Gateway, Trial } from './gateways.entities.js';

const TRIAL_MS = 30 * DAY_MS;

/** Pro opens the relay, and nothing else depends on it. */
@Injectable()
@Dependencies(EntityManager, CLOCK)
export class LicencesService {
    constructor(db, clock) {
        this.db = db;
        this.clock = clock;
    }

    /** Of a grant and a trial, the one that lasts longer counts. `endsAt` is null where there is no end. */
    of({ isProGranted, proEndsAt, trialEndsAt }) {
        const grantEnd = isProGranted ? (proEndsAt?.getTime() ?? Infinity) : 0;
        const trialEnd = trialEndsAt?.getTime() ?? 0;
        if (Math.max(grantEnd, trialEnd) <= this.clock.wallNow()) {
            return { kind: 'free', isPro: false, endsAt: null };
        }
        return grantEnd >= trialEnd
            ? { kind: 'pro', isPro: true, endsAt: proEndsAt }
            : { kind: 'trial', isPro: true, endsAt: trialEndsAt };
    }

    startTrial({ id }) {
        const trialEndsAt = dateIn(this.clock, TRIAL_MS);
        return this.db.transaction(async (transaction) => {
            const { affected } = await transaction.update(Gateway, { id, trialEndsAt: IsNull() }, { trialEndsAt });
            if (affected === 0) {
                throw new FormProblem('This gateway has had its trial. Ask the owner of this server for Pro.');
            }
            await this.tieTrialToKey(id, transaction);
        });
    }

    /** Called when a gateway gets its trial or a key. A key that has had a trial brings that one with it. */
    async tieTrialToKey(id, transaction) {
        const { fingerprint, trialEndsAt } = await transaction.findOneByOrFail(Gateway, { id });
        if (!fingerprint) {
            return;
        }
        const earlier = await transaction.findOneBy(Trial, { fingerprint });
        if (earlier) {
            await transaction.update(Gateway, { id }, { trialEndsAt: earlier.endsAt });
        } else if (trialEndsAt) {
            await transaction.insert(Trial, { fingerprint, endsAt: trialEndsAt });
        }
    }

    async grantPro(id, proEndsAt) {
        if (proEndsAt && proEndsAt <= dateNow(this.clock)) {
            throw new FormProblem('That day has passed. Choose a later one, or none.', 'lastDay');
        }
        await this.#change(id, { isProGranted: true, proEndsAt });
    }

    endPro(id) {
        return this.#change(id, { isProGranted: false, proEndsAt: null });
    }

    async #change(id, changes) {
        const { affected } = await this.db.update(Gateway, { id }, changes);
        if (affected === 0) {
            throw pageNotFound();
        }
    }
}
