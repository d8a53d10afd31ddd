/** The whole file is refused. The message names the cause, and says what to do. */
export class FileRefusal extends Error {
    name = 'FileRefusal';
}

/** One row is skipped, and the message is its reason. */
export class RowRefusal extends Error {
    name = 'RowRefusal';
}

/** The file is not in the encoding that was assumed, so a person has to choose one. */
export class EncodingRefusal extends FileRefusal {
    name = 'EncodingRefusal';
}
