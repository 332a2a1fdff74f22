import * as v from 'valibot';
import { dayOf, debriefSchema, idField } from '@tackline/domain';
import { addresseeOf } from './addressee.js';
import { modelFailure, spendModelAllowance } from './askModel.js';
import { askWithinBudget } from './askWithinBudget.js';
import { gatherContext } from './context.js';
import { DEBRIEF_INSTRUCTIONS } from './instructions.js';
import { readProposal } from './proposal.js';

/** Proposes a note, changes and a follow-up draft. It writes nothing: the seller's phone does. */
export const proposeDebrief = {
    input: v.object({ opportunityId: idField(), ...debriefSchema.entries }),
    run: async (context, { opportunityId, text }) => {
        const chip = { contextType: 'opportunity', contextId: opportunityId };
        const [deal, { facts, lists, ...records }] = await Promise.all([
            context.get('opportunities', opportunityId),
            gatherContext(context, chip, { text }),
            spendModelAllowance(context),
        ]);
        const answer = await askWithinBudget(context, {
            task: 'debrief',
            instructions: DEBRIEF_INSTRUCTIONS,
            // Only the seller's words may change the deal, so no outsider's text goes in.
            material: {
                facts,
                lists: { focus: lists.focus, contacts: lists.contacts ?? [], team: lists.team },
                question: text,
            },
        });
        const today = dayOf(context.now(), context.user.timeZone);
        const proposal = await readProposal(answer.text, deal, today);
        if (!proposal) {
            throw modelFailure();
        }
        const { email, ...parts } = proposal;
        const draft = email && { ...email, ...addresseeOf(email.body, records) };
        return { ...parts, draft, model: answer.model };
    },
};
