// Prints every route of the built server, so that the test of them all cannot miss a new one.
import 'reflect-metadata';
import { posix } from 'node:path';
import { AppModule } from '@lineside/server/dist/app.module.js';
import { RequestMethod } from '@nestjs/common';

function controllersOf(module) {
    const listed = (key) => Reflect.getMetadata(key, module) ?? [];
    return [...listed('controllers'), ...listed('imports').flatMap(controllersOf)];
}

for (const controller of new Set(controllersOf(AppModule))) {
    for (const name of Object.getOwnPropertyNames(controller.prototype)) {
        const handler = controller.prototype[name];
        if (Reflect.hasMetadata('method', handler)) {
            const path = posix.join(
                '/',
                Reflect.getMetadata('path', controller),
                Reflect.getMetadata('path', handler),
                '.',
            );
            console.log(RequestMethod[Reflect.getMetadata('method', handler)], path);
        }
    }
}
