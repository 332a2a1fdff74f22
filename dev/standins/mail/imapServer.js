import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

// As much of IMAP as the inbox reader uses. A message's uid is its place in the inbox.

const unquoted = word => (word.startsWith('"') ? word.slice(1, -1).replace(/\\(.)/g, '$1') : word);

const search = (messages, criteria) => {
    const from = Math.min(Number(criteria.match(/(\d+):\*/)?.[1] ?? 1), messages.length);
    const uids = messages.map((message, index) => index + 1).filter(uid => uid >= from);
    return [['SEARCH', ...uids].join(' ')];
};

const fetch = (messages, uid) => {
    const source = Buffer.from(messages[uid - 1]).toString('latin1');
    return [`${uid} FETCH (UID ${uid} BODY[]<0> {${source.length}}\r\n${source})`];
};

/** `signIn(user, password)` gives that user's `{ uidValidity, messages }`, or null. */
export const createImapServer = signIn =>
    createServer(socket => {
        let inbox;
        const say = lines => socket.write(`${lines.join('\r\n')}\r\n`, 'latin1');
        const commands = {
            CAPABILITY: () => ['CAPABILITY IMAP4rev1'],
            LOGIN: (user, password) => (inbox = signIn(user, password)) && [],
            LIST: (reference, name) => [`LIST () "/" "${name && 'INBOX'}"`],
            LSUB: () => [],
            EXAMINE: () =>
                inbox && [
                    `${inbox.messages.length} EXISTS`,
                    `OK [UIDVALIDITY ${inbox.uidValidity}] Valid`,
                    `OK [UIDNEXT ${inbox.messages.length + 1}] Next`,
                ],
            UID: (verb, ...rest) =>
                inbox &&
                (verb === 'SEARCH'
                    ? search(inbox.messages, rest.join(' '))
                    : fetch(inbox.messages, rest[0])),
            NOOP: () => [],
            LOGOUT: () => ['BYE Done'],
        };

        say(['* OK Ready']);
        createInterface({ input: socket, crlfDelay: Infinity })
            .on('error', () => socket.destroy())
            .on('line', line => {
                const words = line.match(/"(\\.|[^"\\])*"|\S+/g) ?? [];
                const [tag, name, ...rest] = words.map(unquoted);
                const lines = commands[name]?.(...rest);
                const ending = lines ? 'OK Done' : 'NO Refused';
                say([...(lines ?? []).map(each => `* ${each}`), `${tag} ${ending}`]);
            });
        socket.on('error', () => socket.destroy());
    });
