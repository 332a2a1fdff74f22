/** The server's time, as well as the phone can tell. Edits are dated by it. */
export const createClock = async shelf => {
    let { offset, serverTime } = (await shelf.read('reading')) ?? { offset: 0, serverTime: 0 };
    return {
        now: () => Date.now() + offset,
        offset: () => offset,
        /** A time that the server has certainly passed. */
        lastServerTime: () => serverTime,
        /** Takes the server's time from an answer to a request that was sent at `sentAt`. */
        adjust: (answered, sentAt) => {
            serverTime = answered;
            // The server read its clock between the request and the answer. A phone whose own
            // clock fits that window is taken to be right.
            offset = Math.min(Math.max(0, answered - Date.now()), answered - sentAt);
            // With storage full, the reading still holds until the app is closed.
            return shelf.write({ reading: { offset, serverTime } }).catch(() => {});
        },
    };
};
