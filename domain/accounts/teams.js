export const MAX_TEAM_SIZE = 200;

export const TEAM_ROLE_LABELS = { owner: 'Team owner', seller: 'Seller' };

export const REASSIGNABLE_COLLECTIONS = [
    'companies',
    'contacts',
    'opportunities',
    'icps',
    'solutions',
    'personas',
    'cadences',
    'documents',
];

/** Who takes over from a member who names no one: the team's owner, or else its longest member. */
export const defaultHeir = (members, leaverId) => {
    const others = members.filter(member => member.id !== leaverId);
    return (
        others.find(member => member.role === 'owner') ??
        others.sort((a, b) => a.createdAt - b.createdAt)[0] ??
        null
    );
};
