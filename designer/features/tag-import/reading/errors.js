/** The whole file is refused. The message names the cause, and says what to do. */
export class FileRefusal extends Error {
    name = 'FileRefusal';
}

/** One row is skipped, and the message is its reason. */
export class RowRefusal extends Error {
    name = 'RowRefusal';
}
