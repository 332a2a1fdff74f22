import { useMemo } from 'react';
import { membersQuery } from '@tackline/domain';
import { useSession } from '../context/SessionContext';
import { useBound, useList, useRecord } from './live';

export const useTeam = () => useRecord('teams', useSession().teamId);

export const useMembers = () => useList(membersQuery(), { pageSize: 200 });

/** Gives a function from a uid to that teammate's name. */
export const useMemberNames = () => {
    const { rows } = useMembers();
    return useMemo(() => {
        const names = new Map(rows.map(member => [member.id, member.name]));
        return uid => names.get(uid) ?? 'A teammate';
    }, [rows]);
};

const actions = {
    editTeam: (store, team, values) => store.edit('teams', team, values),
    editProfile: (store, user, values) => store.edit('users', user, values),
    reassignRecord: (store, collection, record, ownerId) =>
        store.preview(collection, record, { ownerId }, () =>
            store.call('reassignRecord', { collection, id: record.id, ownerId }),
        ),
    finishOnboarding: async (store, team, { profile, icp, solutions, personas }) => {
        await store.edit('teams', team, profile);
        await Promise.all([
            ...solutions.map(solution => store.create('solutions', solution)),
            ...personas.map(persona => store.create('personas', persona)),
            store.create('icps', icp),
        ]);
        await store.edit('users', store.user(), { onboardedAt: store.clock.now() });
    },
};

export const useTeamActions = () => useBound(actions);
