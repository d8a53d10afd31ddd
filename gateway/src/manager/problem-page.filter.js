import { LIMITS } from '@lineside/core/project/schema.js';
import { Catch, HttpException, HttpStatus, Logger } from '@nestjs/common';
import { FormRefusal, renderPage } from './render-page.js';

const PROBLEMS = {
    [HttpStatus.BAD_REQUEST]: { title: 'This form was not understood', advice: 'Go back, reload it and try again.' },
    [HttpStatus.UNAUTHORIZED]: {
        title: 'Open the Manager with its link',
        advice: 'The gateway prints a new link each time it starts. Find it in the gateway’s window, or in its service’s log.',
        isLockedOut: true,
    },
    [HttpStatus.FORBIDDEN]: {
        title: 'This request came from another site',
        advice: 'Nothing was changed. Open the Manager with the link that the gateway prints.',
        isLockedOut: true,
    },
    [HttpStatus.NOT_FOUND]: { title: 'There is no such page', advice: 'It may belong to an earlier project.' },
    [HttpStatus.PAYLOAD_TOO_LARGE]: {
        title: 'That is too large',
        advice: `A project can be ${LIMITS.fileMegabytes} MB at most. Nothing was changed.`,
    },
    [HttpStatus.INTERNAL_SERVER_ERROR]: {
        title: 'The gateway could not do that',
        advice: 'Check that its disk has room. Its log has the details.',
    },
};

@Catch()
export class ProblemPageFilter {
    #logger = new Logger('Manager');

    catch(error, host) {
        const response = host.switchToHttp().getResponse();
        if (error instanceof FormRefusal) {
            response.status(HttpStatus.UNPROCESSABLE_ENTITY).send(error.page);
            return;
        }
        const claimed = error instanceof HttpException ? error.getStatus() : error.status;
        const status = claimed in PROBLEMS ? claimed : HttpStatus.INTERNAL_SERVER_ERROR;
        if (status === HttpStatus.INTERNAL_SERVER_ERROR) {
            this.#logger.error(error.message, error.stack);
        }
        response.status(status).send(renderPage('problem', PROBLEMS[status]));
    }
}
