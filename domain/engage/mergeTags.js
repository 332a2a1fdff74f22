import { textKey } from '../common/text.js';

const TAG = /\{\{([^{}|]{0,40})(?:\|([^{}]{0,120}))?\}\}/g;

const HONORIFIC = /^(mr|mrs|ms|miss|mx|dr|prof|sir|dame|rev|herr|frau|mme|mlle|sra?|(dipl )?ing)$/;
const SUFFIX = /^(jr|sr|ii|iii|iv|ph ?d|m ?d|mba|msc|cpa|cfa|pmp|esq)$/;
const PLACEHOLDER = /^(|unknown|n ?a|none|null|undefined|tbd|not provided|no name|test)$/;
const ROLE = /\b(unknown|info|sales|admin|contact|support|team|office|reception|department)\b/;

const inNameCase = word =>
    word === word.toLowerCase() || (word === word.toUpperCase() && word.length > 2)
        ? word.toLowerCase().replace(/(^|[-'’])\p{L}/gu, start => start.toUpperCase())
        : word;

const nameWordsOf = part =>
    part
        .split(/\s+/)
        .filter(word => textKey(word) && ![HONORIFIC, SUFFIX].some(is => is.test(textKey(word))));

const isSpeltOut = word => /\p{L}\p{M}*\p{L}|\p{Lo}/u.test(word);

/** The parts of a name that a greeting can use: none for "info@acme.com", no first for "Dr Lee". */
const splitName = (name = '') => {
    if (/[@\d]/.test(name) || PLACEHOLDER.test(textKey(name)) || ROLE.test(textKey(name))) {
        return {};
    }
    const [before, after = []] = name
        .replace(/\([^()]*\)/g, '')
        .split(',')
        .map(nameWordsOf);
    // "Berg, Ines" and "van der Berg, Ines" are turned round; "Ines Berg, COO" is not.
    const turned = before.length === 1 || (after.length > 0 && /^\p{Ll}/u.test(before[0] ?? ''));
    const words = (turned ? [...after, ...before] : before).map(inNameCase);
    const surnameOnly = words.length === 1 && HONORIFIC.test(textKey(name.trim().split(/\s/)[0]));
    return {
        first: !surnameOnly && isSpeltOut(words[0] ?? '') ? words[0] : '',
        last: words.length > 1 || surnameOnly ? words[words.length - 1] : '',
    };
};

const known = text => (PLACEHOLDER.test(textKey(text)) ? '' : text.trim());

/** `read` takes `{ contact, sender, team }`. A chip inserts the tag with its `fallback`. */
export const MERGE_TAGS = [
    {
        name: 'firstName',
        label: 'First name',
        fallback: 'there',
        read: ({ contact }) => splitName(contact.name).first,
    },
    { name: 'lastName', label: 'Last name', read: ({ contact }) => splitName(contact.name).last },
    {
        name: 'company',
        label: 'Company',
        fallback: 'your company',
        read: ({ contact }) => known(contact.companyName),
    },
    {
        name: 'title',
        label: 'Job title',
        fallback: 'your role',
        read: ({ contact }) => known(contact.title),
    },
    { name: 'senderName', label: 'My name', read: ({ sender }) => sender.name },
    {
        name: 'senderCompany',
        label: 'My company',
        read: ({ sender, team }) => team?.name ?? sender.companyName,
    },
];

const tagNamed = typed =>
    MERGE_TAGS.find(({ name }) => name.toLowerCase() === textKey(typed).replace(/ /g, ''));

const tagsIn = text => Array.from(text.matchAll(TAG), ([typed, name]) => [typed, tagNamed(name)]);

export const mergeTagText = ({ name, fallback }) => `{{${name}${fallback ? `|${fallback}` : ''}}}`;

/** Fills `{{tag}}` and `{{tag|default}}`. A tag with neither a value nor a default stays as it is. */
export const fillMergeTags = (text, people) =>
    text.replace(TAG, (typed, name, fallback) => {
        const tag = tagNamed(name);
        return tag ? tag.read(people) || (fallback?.trim() ?? typed) : typed;
    });

/** Why a template cannot be saved, or null. */
export const templateProblem = text => {
    const [unknown] = tagsIn(text).find(([, tag]) => !tag) ?? [];
    if (unknown) {
        return `${unknown} isn’t a merge tag`;
    }
    return /\{\{|\}\}/.test(text.replace(TAG, '')) ? 'A merge tag is missing a brace' : null;
};

/** Why a filled text has to be held back, or null. */
export const unfilledTagProblem = text => {
    const [typed, tag] = tagsIn(text).find(([, found]) => found) ?? [];
    return tag ? `There is no ${tag.label.toLowerCase()} for ${typed}. Replace it to send.` : null;
};
