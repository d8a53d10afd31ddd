import { RELAY_ID_LENGTH } from '@lineside/core/remote/server/identifiers.js';
import { Dependencies, Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { newTypedCode } from '../common/secrets.js';
import { Gateway, Membership } from './gateways.entities.js';
import { MembersService } from './members.service.js';

@Injectable()
@Dependencies(EntityManager, MembersService)
export class GatewaysService {
    constructor(db, members) {
        this.db = db;
        this.members = members;
    }

    list() {
        return this.db.find(Gateway, { order: { name: 'ASC' } });
    }

    find(id) {
        return this.db.findOneBy(Gateway, { id });
    }

    async mayBeAddedBy(person) {
        return person.isOwner || this.db.existsBy(Membership, { personId: person.id, role: 'admin' });
    }

    add(person, name) {
        return this.db.transaction(async (transaction) => {
            const gateway = await transaction.save(Gateway, { name, relayId: newTypedCode(RELAY_ID_LENGTH) });
            await this.members.add({ gatewayId: gateway.id, personId: person.id, role: 'admin' }, transaction);
            return gateway;
        });
    }

    rename({ id }, name) {
        return this.db.update(Gateway, { id }, { name });
    }

    setPushesAlarmTexts({ id }, pushesAlarmTexts) {
        return this.db.update(Gateway, { id }, { pushesAlarmTexts });
    }

    delete({ id }) {
        return this.db.delete(Gateway, { id });
    }
}
