import { useCallback } from 'react';
import { isSuggestedDeal, NEEDS_CONNECTION } from '@tackline/domain';
import { useScoutActions } from '../../src/api/scout';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';
import { useOnline } from '../../src/hooks/useOnline';

const LOOKS = {
    save: { label: 'Save', icon: 'bookmark', tone: 'success' },
    unsave: { label: 'Unsave', icon: 'bookmark', tone: 'secondary' },
    hide: { label: 'Hide', icon: 'eye-off', tone: 'error' },
    unhide: { label: 'Unhide', icon: 'eye', tone: 'blue' },
};

/**
 * Gives a function from a record to what this seller may do with it: `save`, `unsave`, `hide` and
 * `unhide`, each `{ label, icon, tone, onPress }` or false. Each move offers Undo.
 */
export const useStatusMoves = type => {
    const { uid } = useSession();
    const online = useOnline();
    const { attempt, notify } = useFeedback();
    const { setScoutStatus, releaseMatch } = useScoutActions();

    return useCallback(
        record => {
            const { name, status, ownerId, named } = record;
            if (ownerId && ownerId !== uid) {
                return {};
            }
            const change = (from, to) => setScoutStatus(type, { ...record, ...from }, to);
            const move = (look, message, perform, undo) => ({
                ...LOOKS[look],
                onPress: () => {
                    if (!online && (!ownerId || look === 'unsave')) {
                        notify(NEEDS_CONNECTION, { tone: 'warning' });
                        return;
                    }
                    notify(message, { action: { label: 'Undo', onPress: () => attempt(undo) } });
                    attempt(perform);
                },
            });
            const moveTo = (to, look, message, undo = () => change({ status: to }, status)) =>
                move(look, message, () => change({}, to), undo);
            const release = () => releaseMatch(type, record);
            const restore = () => change({ ownerId: null }, status);
            const unclaim = () => release().then(() => status === 'new' || restore());

            const saved = isSuggestedDeal(record) ? `${name} is in Qualify` : `Saved ${name}`;
            const fromScout = record.source === 'provider' && type !== 'opportunity';
            return {
                save:
                    status !== 'saved' &&
                    moveTo('saved', 'save', saved, ownerId ? undefined : unclaim),
                unsave:
                    status === 'saved' &&
                    fromScout &&
                    !named &&
                    move('unsave', `${name} is no longer yours`, release, restore),
                hide: status !== 'hidden' && !named && moveTo('hidden', 'hide', `Hid ${name}`),
                unhide:
                    status === 'hidden' &&
                    moveTo(ownerId ? 'saved' : 'new', 'unhide', `${name} is no longer hidden`),
            };
        },
        [type, uid, online, attempt, notify, setScoutStatus, releaseMatch],
    );
};
