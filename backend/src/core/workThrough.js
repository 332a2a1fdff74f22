/**
 * Calls `work` for the items in order, `atOnce` at a time, and starts none after the `deadline`.
 * A failure is logged and holds up no other item.
 */
export const workThrough = async (
    { now, logger },
    items,
    { atOnce, deadline = Infinity },
    work,
) => {
    const waiting = [...items];
    const keepWorking = async () => {
        while (waiting.length && now() < deadline) {
            await work(waiting.shift()).catch(logger.error);
        }
    };
    await Promise.all(Array.from({ length: atOnce }, keepWorking));
};
