import { runCallable } from '../../../backend/src/core/callable.js';
import { isolatedServices, newLogin } from '../../support/world.js';

/** Isolated services whose account mail is kept in a list, and whose clock can be moved on. */
export const accountWorld = () => {
    const mail = [];
    let ahead = 0;
    const services = isolatedServices({
        accountMailer: { send: async message => mail.unshift(message) },
        now: () => Date.now() + ahead,
    });

    /** Calls as the holder of an ID token that is issued now. */
    const signedIn = ({ uid, email, emailVerified }) => {
        const token = {
            email,
            email_verified: emailVerified,
            auth_time: Math.floor(services.now() / 1000),
        };
        return (name, input) => runCallable(services, name, { uid, token }, input);
    };

    return {
        services,
        mail,
        signedIn,
        wait: ms => (ahead += ms),
        codeFor: email =>
            mail.find(({ to }) => to.address === email).text.match(/code is (\S+)/)[1],
        callPublic: (name, input, origin) => runCallable(services, name, undefined, input, origin),
        /** Someone who has an unverified login and nothing else. */
        register: async (login = newLogin()) => {
            const account = await services.auth.createUser(login);
            const user = async () => (await services.db.doc(`users/${account.uid}`).get()).data();
            return { ...login, uid: account.uid, call: signedIn(account), user };
        },
    };
};

/** Every document in the database, each as its path and its data in one line. */
export const dumpDatabase = async parent => {
    const refs = await Promise.all(
        (await parent.listCollections()).map(each => each.listDocuments()),
    );
    const lines = refs.flat().map(async ref => {
        const [snapshot, beneath] = await Promise.all([ref.get(), dumpDatabase(ref)]);
        return [`${ref.path} ${JSON.stringify(snapshot.data())}`, ...beneath];
    });
    return (await Promise.all(lines)).flat();
};
