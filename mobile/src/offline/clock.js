/** The server's time, as well as the phone can tell. Edits are dated by it. */
export const createClock = async shelf => {
    let offset = (await shelf.read('offset')) ?? 0;
    return {
        now: () => Date.now() + offset,
        /** Takes the server's time from an answer to a request that was sent at `sentAt`. */
        adjust: (serverTime, sentAt) => {
            // The server read its clock between the request and the answer. A phone whose own
            // clock fits that window is taken to be right.
            offset = Math.min(Math.max(0, serverTime - Date.now()), serverTime - sentAt);
            return shelf.write({ offset });
        },
    };
};
