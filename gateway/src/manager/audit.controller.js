import { Readable } from 'node:stream';
import { Bind, Controller, Dependencies, Get, ParseIntPipe, Query, StreamableFile } from '@nestjs/common';
import { auditCsv } from '../audit/audit-csv.js';
import { inWords } from '../audit/audit-wording.js';
import { AuditService } from '../audit/audit.service.js';
import { renderPage } from './render-page.js';

const ENTRIES_PER_PAGE = 50;

@Controller('audit')
@Dependencies(AuditService)
export class AuditController {
    #audit;

    constructor(audit) {
        this.#audit = audit;
    }

    @Get()
    @Bind(Query('before', new ParseIntPipe({ optional: true })))
    async show(before) {
        const found = await this.#audit.page({ before, count: ENTRIES_PER_PAGE + 1 });
        const entries = found.slice(0, ENTRIES_PER_PAGE).map(inWords);
        return renderPage('audit', { entries, before, hasOlder: found.length > entries.length });
    }

    @Get('export')
    export() {
        const disposition = 'attachment; filename="lineside-audit.csv"';
        return new StreamableFile(Readable.from(auditCsv(this.#audit)), {
            type: 'text/csv; charset=utf-8',
            disposition,
        });
    }
}
