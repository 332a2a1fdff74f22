import { emailKey, textKey } from '@tackline/domain';

/** Finds among `people` the one with a person's address or, where either has none, their name. */
export const createPeopleIndex = people => {
    const byEmail = new Map();
    const byName = new Map();
    const add = person => {
        byName.set(textKey(person.name), person);
        if (person.email) {
            byEmail.set(emailKey(person.email), person);
        }
    };
    people.forEach(add);
    const find = ({ name, email }) => {
        const namesake = byName.get(textKey(name));
        return byEmail.get(emailKey(email ?? '')) ?? (email && namesake?.email ? null : namesake);
    };
    return { add, find };
};
