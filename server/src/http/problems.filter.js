import { Catch, Logger } from '@nestjs/common';
import { pageNotFound, PageProblem, SignInNeeded } from './problems.js';
import { Refusal } from './refusal.js';
import { renderView } from './views.js';

const UNAVAILABLE = 503;

function pageProblemFor(status) {
    if (status === UNAVAILABLE) {
        return new PageProblem(
            status,
            'The server is not available',
            'Try again shortly. If it lasts, tell its owner.',
        );
    }
    return status === 404
        ? pageNotFound()
        : new PageProblem(status, 'That did not work', 'Go back, check what you entered and try again.');
}

/** Answers every failure: with a page to a browser, and with an error code to a phone or a gateway. */
@Catch()
export class ProblemsFilter {
    #logger = new Logger('Requests');

    catch(error, host) {
        const response = host.switchToHttp().getResponse();
        const problem = this.#explain(error, host.switchToHttp().getRequest());
        if (problem instanceof SignInNeeded) {
            response.redirect(303, '/sign-in');
        } else if (problem instanceof Refusal) {
            response.status(problem.getStatus()).json(problem.getResponse());
        } else {
            response.status(problem.status).send(renderView('problem', { problem }));
        }
    }

    #explain(error, request) {
        if (error instanceof SignInNeeded || error instanceof Refusal || error instanceof PageProblem) {
            return error;
        }
        // Nest and Express give a request's own faults, such as a body that is too long, a status below 500.
        const status = error.status < 500 ? error.status : UNAVAILABLE;
        if (status === UNAVAILABLE) {
            // The route's pattern, since the path itself can hold a secret.
            this.#logger.error(`${request.method} ${request.route?.path} failed`, error.stack);
        }
        if (request.accepts('json', 'html') === 'html') {
            return pageProblemFor(status);
        }
        return new Refusal(status === UNAVAILABLE ? 'serverUnavailable' : 'requestNotUnderstood', status);
    }
}
