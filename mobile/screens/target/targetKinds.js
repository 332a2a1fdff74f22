import {
    icpCeiling,
    icpSchema,
    joinFacts,
    MATCH_THRESHOLD,
    personaSchema,
    SENIORITY_LABELS,
    solutionSchema,
} from '@tackline/domain';
import { useIcps, usePersonas, useSolutions } from '../../src/api/targets';
import IcpFields, { BLANK_ICP } from './IcpFields';
import IcpReach from './IcpReach';
import { icpTexts } from './icpTexts';
import PersonaFields, { BLANK_PERSONA } from './PersonaFields';
import SolutionFields, { BLANK_SOLUTION } from './SolutionFields';

export const nameOfTarget = record => record.name ?? record.title;

/** Collection → how its records are listed and edited in Target. */
export const TARGET_KINDS = {
    icps: {
        noun: 'ICP',
        plural: 'ICPs',
        icon: 'locate',
        tone: 'purple',
        useRows: useIcps,
        schema: icpSchema,
        blank: BLANK_ICP,
        Fields: IcpFields,
        Verdict: IcpReach,
        describe: icp => {
            const { industry, employees, region } = icpTexts(icp);
            return joinFacts(industry, employees, region);
        },
        tags: icp => icp.keywords,
        warning: icp => icpCeiling(icp) < MATCH_THRESHOLD && `Can’t reach ${MATCH_THRESHOLD}`,
        purpose: 'Describe your ideal customer, and Scout finds the companies that fit.',
        onDelete: 'Matching runs again without it. What your team saved or hid stays that way.',
    },
    solutions: {
        noun: 'solution',
        plural: 'Solutions',
        icon: 'cube',
        tone: 'success',
        useRows: useSolutions,
        schema: solutionSchema,
        blank: BLANK_SOLUTION,
        Fields: SolutionFields,
        describe: solution => solution.summary,
        tags: () => [],
        purpose: 'Say what you sell, and the copilot pitches it in your outreach and plans.',
    },
    personas: {
        noun: 'persona',
        plural: 'Personas',
        icon: 'id-card',
        tone: 'indigo',
        useRows: usePersonas,
        schema: personaSchema,
        blank: BLANK_PERSONA,
        Fields: PersonaFields,
        describe: persona => joinFacts(SENIORITY_LABELS[persona.seniority], persona.department),
        tags: persona => persona.painPoints,
        purpose: 'Describe your buyers, and Scout marks the people whose job title fits.',
        onDelete: 'People who have it get another persona, if one fits.',
    },
};
