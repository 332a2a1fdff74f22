import { createSignal } from '../utils/signal';

/**
 * Writes that were refused or lost to a later change. They are kept until the seller dismisses
 * them, so that typed text stays within reach.
 */
export const openSetbacks = async shelf => {
    const { emit, subscribe } = createSignal();
    let setbacks = (await shelf.readAll()).sort((a, b) => a.write.updatedAt - b.write.updatedAt);

    const replace = (id, ...next) => {
        setbacks = [...setbacks.filter(({ write }) => write.id !== id), ...next];
        emit();
    };

    return {
        subscribe,
        all: () => setbacks,
        add: async setback => {
            await shelf.write({ [setback.write.id]: setback });
            replace(setback.write.id, setback);
        },
        dismiss: id => {
            replace(id);
            return shelf.remove([id]);
        },
    };
};
