import { lookup } from 'node:dns/promises';
import ipaddr from 'ipaddr.js';
import { Refusal } from '../core/Refusal.js';

const isPublicAddress = address => ipaddr.process(address).range() === 'unicast';

/** Which hosts a user's feed or mailbox may name: public ones only. */
export const publicHosts = {
    /** Gives the IP address to connect to. Connecting by name again would allow DNS rebinding. */
    async resolve(hostname) {
        const found = await lookup(hostname.replace(/^\[|\]$/g, ''), {
            all: true,
            order: 'ipv4first',
        }).catch(() => {
            throw new Refusal('invalid-argument', `There is no server called ${hostname}.`);
        });
        if (!found.every(({ address }) => isPublicAddress(address))) {
            throw new Refusal('invalid-argument', `${hostname} is a private address.`);
        }
        return found[0].address;
    },
};
