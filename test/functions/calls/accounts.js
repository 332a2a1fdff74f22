import { sendCode } from '../../../backend/src/accounts/codes.js';
import { signInMail } from '../../../backend/src/accounts/accountMail.js';
import { inviteMember } from '../../../backend/src/accounts/invites.js';
import { addCompany, newLogin, newOwner, newSeller } from '../../support/world.js';

/** Runs `send` as the person, and gives its result with the code that it mailed. */
const mailing = async (person, send) => {
    let code;
    const mailer = { send: async ({ text }) => ([, code] = text.match(/code is (\S+)/)) };
    const result = await send(Object.create(person, { accountMailer: { value: mailer } }));
    return { code, result };
};

const codeOf = async person => ({
    email: person.email,
    code: (await mailing(person, context => sendCode(context, person.email, signInMail))).code,
});

const invite = (owner, { email }) =>
    mailing(owner, context => inviteMember.run(context, { email }));

const teammateOf = async person => (await newSeller(person)).uid;

export default {
    requestCode: { access: 'public', input: newLogin },
    verifyCode: { access: 'public', input: codeOf },
    completeSignUp: { access: 'signedIn', input: () => ({ name: 'Noa', companyName: 'Reefline' }) },
    resendConfirmation: { access: 'account' },
    confirmAddress: { access: 'account', input: codeOf },
    getSubscription: { access: 'account' },
    publishProfile: { access: 'account' },
    requestDeletion: {
        access: 'account',
        ids: ['heirId'],
        input: async person => ({ heirId: await teammateOf(person) }),
    },
    joinTeam: {
        access: 'account',
        input: async person => ({
            inviteCode: (await invite(await newOwner(person), person)).code,
        }),
    },
    inviteMember: { access: 'teamOwner', input: newLogin },
    listInvites: { access: 'teamOwner' },
    cancelInvite: {
        access: 'teamOwner',
        ids: ['id'],
        input: async person => (await invite(person, newLogin())).result[0],
    },
    removeMember: {
        access: 'teamOwner',
        ids: ['memberId', 'heirId'],
        input: async person => ({ memberId: await teammateOf(person), heirId: person.uid }),
    },
    handOverTeam: {
        access: 'teamOwner',
        ids: ['memberId'],
        input: async person => ({ memberId: await teammateOf(person) }),
    },
    reassignRecord: {
        access: 'teamOwner',
        ids: ['id', 'ownerId'],
        input: async person => ({
            collection: 'companies',
            id: (await addCompany(person, { name: `Acme ${person.uid}` })).id,
            ownerId: await teammateOf(person),
        }),
    },
};
