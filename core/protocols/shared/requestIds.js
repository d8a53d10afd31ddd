const LAST_ID = 0xffff;

/** Returns a function that gives each request its 16-bit id: 1 to 65535, and then 1 again. */
export function countRequestIds() {
    let id = 0;
    return () => {
        id = (id % LAST_ID) + 1;
        return id;
    };
}
