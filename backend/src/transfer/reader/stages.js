import { textKey } from '@tackline/domain';

// The first that fits wins, so "Contract sent" is not won and "Unqualified" is not Qualify.
const SIGNS = [
    [
        'closed_lost',
        /\b(closed ?)?(lost|loss)\b|\b(dead|abandoned|cancell?ed|declined|rejected|churned|(dis|un|not )qualified|no decision|not (interested|won)|verloren|perdue?|perdid[oa]|pers[oa]|forlorad|tapt)\b/,
    ],
    [
        'closed_won',
        /\b(closed ?)?won\b|^(\d+ )?(contract |deal )?(signed|win|sold|paid|invoiced|customer)$|\b(gewonnen|gagnee?|ganad[oa]|ganho|vint[oa]|vunne[nt])\b/,
    ],
    [
        'negotiate',
        /nego[tc]|contract|legal|procurement|verbal|commit|closing|^close$|signature|bought ?in|verhandl|onderhandel/,
    ],
    [
        'propose',
        /propos(al|e|ta)|propuesta|quot(e|ation)|pricing|offer|estimate|\bbid\b|presentation|angebot|devis/,
    ],
    [
        'discover',
        /discover|analys|proposition|decision ?makers?|qualified ?to ?buy|needs|demo|evaluat|engag|trial|pilot|\bpoc\b|proof of|scoping|develop|^(meeting )?scheduled$|meeting/,
    ],
    [
        'qualify',
        /qualif|prospect|appointment|contact|\b(leads?|new|open|mql|sql|cold|inbound|incoming|[ie]nquiry|interested|initial|neu)\b/,
    ],
];

/** The key under which a preview lists a stage name or an owner's name. */
export const labelKey = text => textKey(text) || `#${text}`;

/** The stage that another CRM's stage name most likely means, or null. */
export const guessStage = text => {
    const key = textKey(text);
    return SIGNS.find(([, sign]) => sign.test(key))?.[0] ?? null;
};
