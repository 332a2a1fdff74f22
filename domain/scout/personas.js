import { wordsOf } from '../common/text.js';

const SPELLED_OUT = new Map(
    Object.entries({
        ceo: 'chief executive officer',
        cfo: 'chief financial officer',
        coo: 'chief operating officer',
        cto: 'chief technology officer',
        cio: 'chief information officer',
        ciso: 'chief information security officer',
        cmo: 'chief marketing officer',
        cro: 'chief revenue officer',
        cpo: 'chief product officer',
        chro: 'chief human resources officer',
        svp: 'senior vp',
        evp: 'senior vp',
        avp: 'vp',
        dir: 'director',
        mgr: 'manager',
        sr: 'senior',
        ops: 'operations',
        eng: 'engineering',
        hr: 'human resources',
        cofounder: 'founder',
    }),
);

// The first that fits wins, so the CEO's assistant is no executive.
const SENIORITIES = [
    ['individual', /\b(assistant(?! (vp|director|manager))|intern|(product|process) owner)\b/],
    ['vp', /\bvp\b/],
    ['director', /\bchief staff\b/],
    [
        'executive',
        /\b(chief|president|founder|owner|chair\w*|managing (director|partner)|geschaftsfuhrer\w*)\b/,
    ],
    ['director', /\b(director|head)\b/],
    ['manager', /\b(manager|lead|supervisor|controller)\b/],
];

const DEPARTMENTS = [
    /\b(sales|revenue|commercial|business development|account (executive|manager)|sdr|bdr)\b/,
    /\b(marketing|brand|growth|demand gen\w*|communications)\b/,
    /\b(financ\w+|account(ing|ant)|controller|treasur\w+|fp a)\b/,
    /\b(human resources|people|talent|recruit\w+)\b/,
    /\b(it|information|infrastructure|(cyber)?security)\b/,
    /\b(engineer\w*|technology|technical|software|developer|devops)\b/,
    /\b(logistics|supply chain|transport\w*|fleet|warehous\w+|distribution)\b/,
    /\b(procurement|purchasing|sourcing|buyer)\b/,
    /\b(legal|counsel|compliance)\b/,
    /\b(customer (success|service|experience)|support)\b/,
    /\b(data|analytics)\b/,
    /\bproducts?\b/,
    /\b(operations|operating)\b/,
    /\b(chief executive|president|founder|owner|managing director|geschaftsfuhrer\w*|leadership)\b|^executive$/,
];

const plainTitle = title =>
    wordsOf(String(title ?? '').replace(/\b(\w)\./g, '$1'))
        .filter(word => !/^(of|the|and|for|to)$/.test(word))
        .map(word => SPELLED_OUT.get(word) ?? word)
        .join(' ')
        .replace(/\bvice president\b/g, 'vp');

const seniorityOf = title =>
    SENIORITIES.find(([, pattern]) => pattern.test(title))?.[0] ?? 'individual';

/** The first that fits, so that "Sales Operations" is in sales. */
const departmentOf = text => DEPARTMENTS.find(pattern => pattern.test(text));

const holdsWords = (text, wanted) =>
    Boolean(wanted) && wanted.split(' ').every(word => ` ${text} `.includes(` ${word} `));

const fitOf = (title, persona) => {
    const wanted = plainTitle(persona.title);
    const seniority = seniorityOf(title);
    // Other words may come between, unless they name another department.
    const holdsTitle =
        holdsWords(title, wanted) &&
        (title.includes(wanted) || departmentOf(title) === departmentOf(wanted));
    if (holdsTitle && [persona.seniority, seniorityOf(wanted)].includes(seniority)) {
        return 1 + wanted.length / title.length;
    }
    const named = plainTitle(persona.department);
    const department = departmentOf(named) ?? departmentOf(wanted);
    const inDepartment = department ? department === departmentOf(title) : holdsWords(title, named);
    return inDepartment && seniority === persona.seniority ? 1 : 0;
};

/**
 * The persona that a contact's job title fits best, or null: one whose title it holds, or else one
 * of the same seniority and department.
 */
export const personaFor = (contact, personas) => {
    const title = plainTitle(contact.title);
    const fits = personas.map(persona => fitOf(title, persona));
    const best = Math.max(0, ...fits);
    return best ? personas[fits.indexOf(best)] : null;
};

export const personaIdFor = (contact, personas) => personaFor(contact, personas)?.id ?? null;
