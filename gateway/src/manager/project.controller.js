import { pathText } from '@lineside/core/project/problems.js';
import { MAX_FILE_BYTES } from '@lineside/core/project/projectFile.js';
import {
    BadRequestException,
    Bind,
    Controller,
    Dependencies,
    Get,
    HttpStatus,
    NotFoundException,
    Post,
    Query,
    Redirect,
    Res,
    UploadedFile,
    UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { AuditService } from '../audit/audit.service.js';
import { PlantService } from '../plant/plant.service.js';
import { FormRefusal, renderPage } from './render-page.js';

@Controller('project')
@Dependencies(PlantService, AuditService)
export class ProjectController {
    #plants;
    #audit;

    constructor(plants, audit) {
        this.#plants = plants;
        this.#audit = audit;
    }

    @Get()
    @Bind(Query('installed'))
    show(installed) {
        return this.#page({ isJustInstalled: installed !== undefined });
    }

    @Post()
    @Redirect('/project?installed', HttpStatus.SEE_OTHER)
    @UseInterceptors(FileInterceptor('file', { limits: { files: 1, fields: 0, fileSize: MAX_FILE_BYTES } }))
    @Bind(UploadedFile())
    async install(file) {
        if (!file) {
            throw new BadRequestException();
        }
        const before = this.#plants.project;
        const problems = await this.#plants.install(file.buffer.toString('utf8'));
        if (problems.length > 0) {
            throw new FormRefusal(this.#page({ problems }));
        }
        const { name, version, checksum } = this.#plants.project;
        if (checksum !== before?.checksum) {
            const versions = { oldValue: before?.version, newValue: version };
            await this.#audit.noteFromManager({ action: 'install', subject: name, ...versions });
        }
    }

    @Get('file')
    @Bind(Res({ passthrough: true }))
    download(response) {
        const { running } = this.#plants;
        if (!running) {
            throw new NotFoundException();
        }
        response.attachment(`${running.project.name}.lineside.json`);
        return running.text;
    }

    #page({ problems = [], isJustInstalled = false }) {
        const { running, loadProblem } = this.#plants;
        return renderPage('project', { running, loadProblem, problems, isJustInstalled, pathText });
    }
}
