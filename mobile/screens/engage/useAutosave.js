import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { useDraftActions } from '../../src/api/drafts';
import { useFeedback } from '../../src/context/FeedbackContext';

const PAUSE_MS = 1000;

/**
 * Saves a form's changes to the draft `id` when typing pauses, and on leaving the screen or the
 * app. Until the first change there is no `draft`, and it is then made from `start`.
 */
export const useAutosave = (form, { id, draft, start }) => {
    const { attempt } = useFeedback();
    const { addDraft, editDraft } = useDraftActions();
    const unsaved = useRef({});
    const stored = useRef(draft);
    const touched = useRef(new Set());
    const { watch, getValues, setValue } = form;

    // Fields that have not been changed here follow changes made on another device.
    useEffect(() => {
        stored.current = draft ?? stored.current;
        Object.entries(draft ? getValues() : {})
            .filter(
                ([name, value]) =>
                    !touched.current.has(name) && name in draft && draft[name] !== value,
            )
            .forEach(([name]) => setValue(name, draft[name]));
    }, [draft, getValues, setValue]);

    const save = async () => {
        const changes = unsaved.current;
        unsaved.current = {};
        try {
            stored.current ??= await addDraft(start, id);
            await editDraft(stored.current, changes);
        } catch (error) {
            unsaved.current = { ...changes, ...unsaved.current };
            throw error;
        }
    };
    const saveChanges = useEffectEvent(() => Object.keys(unsaved.current).length && attempt(save));

    useEffect(() => {
        let timer;
        const typing = watch((values, { name }) => {
            if (name && (touched.current.has(name) || values[name] !== stored.current?.[name])) {
                touched.current.add(name);
                unsaved.current[name] = values[name];
                clearTimeout(timer);
                timer = setTimeout(() => saveChanges(), PAUSE_MS);
            }
        });
        const leaving = AppState.addEventListener('change', () => saveChanges());
        return () => {
            clearTimeout(timer);
            typing.unsubscribe();
            leaving.remove();
            saveChanges();
        };
    }, [watch]);

    return save;
};
