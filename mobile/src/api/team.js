import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { membersQuery } from '@tackline/domain';
import { useSession, useStore } from '../context/SessionContext';
import { useOnline } from '../hooks/useOnline';
import { useBound, useList, useRecord, waitingStatus } from './live';

const INVITES_KEY = ['invites'];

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

/** The team's open invites, for its owner, in the shape that `useList` gives. */
export const useInvites = () => {
    const store = useStore();
    const online = useOnline();
    const { rows: members } = useMembers();
    const { data, isError, refetch } = useQuery({
        queryKey: INVITES_KEY,
        queryFn: () => store.call('listInvites'),
        enabled: online,
    });
    return {
        rows: (data ?? []).filter(invite => !members.some(({ email }) => email === invite.email)),
        status: data ? 'ready' : waitingStatus({ failed: isError }, online),
        refresh: refetch,
    };
};

const changeInvites = async (store, name, input) => {
    const invites = await store.call(name, input);
    await store.cache.queryClient.cancelQueries({ queryKey: INVITES_KEY });
    store.cache.queryClient.setQueryData(INVITES_KEY, invites);
};

const actions = {
    editTeam: (store, team, values) => store.edit('teams', team, values),
    editProfile: (store, user, values) =>
        store.edit('users', user, values, {
            followUp:
                values.name && values.name !== user.name
                    ? { name: 'publishProfile', input: {} }
                    : undefined,
        }),
    joinTeam: (store, inviteCode) => store.call('joinTeam', { inviteCode }),
    inviteMember: (store, email) => changeInvites(store, 'inviteMember', { email }),
    cancelInvite: (store, id) => changeInvites(store, 'cancelInvite', { id }),
    handOverTeam: (store, memberId) => store.call('handOverTeam', { memberId }),
    removeMember: (store, memberId, heirId) => store.call('removeMember', { memberId, heirId }),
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
