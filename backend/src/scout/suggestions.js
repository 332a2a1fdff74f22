import {
    clipText,
    companyCopies,
    DEAL_DEFAULTS,
    MATCH_THRESHOLD,
    MAX_NAME_LENGTH,
    recordOf,
    SUGGESTION_LIFE_MS,
} from '@tackline/domain';
import { createContext } from '../core/context.js';
import { stableId } from '../core/ids.js';
import { inCommits, recordBytes } from '../records/commits.js';
import { pagesOf } from '../records/pages.js';
import { deleteWithTombstone } from '../records/tombstones.js';
import { UNCLAIMED } from './companies.js';
import { signalIdAt } from './signals.js';

const OCCASIONS = { funding: 'New funding', hiring: 'Hiring', tech: 'Tech change' };

/** The fields that make an opportunity a suggestion, for the signal that prompted it. */
export const asSuggestion = signal => ({
    stage: null,
    closeDate: null,
    suggestedUntil: signal.publishedAt + SUGGESTION_LIFE_MS,
});

/** Whether a company gets a suggestion while it has no open deal. */
export const invitesSuggestion = (company, now) =>
    company.buyingSignal?.publishedAt > now - SUGGESTION_LIFE_MS &&
    (company.named || company.matchScore >= MATCH_THRESHOLD);

/** The opportunity that Scout should suggest at a company with these deals, or null. */
export const suggestionFor = (company, deals, { currency, now }) => {
    const signal = company.buyingSignal;
    return invitesSuggestion(company, now) && !deals.some(deal => deal.open)
        ? {
              id: stableId('suggestion', company.id, signal.key),
              ...DEAL_DEFAULTS,
              ...UNCLAIMED,
              ...companyCopies(company),
              ...asSuggestion(signal),
              name: clipText(`${OCCASIONS[signal.kind]} at ${company.name}`, MAX_NAME_LENGTH),
              amount: 0,
              currency,
              signal: { ...signal, id: signalIdAt(company, signal) },
          }
        : null;
};

const expireInTeam = async context => {
    const expired = context
        .collection('opportunities')
        .where('suggestedUntil', '<=', context.now());
    for await (const page of pagesOf(expired)) {
        for (const group of inCommits(page, each => recordBytes('opportunities', each.data()))) {
            const batch = context.db.batch();
            // The precondition spares one that a seller saves at this very moment.
            group.forEach(each =>
                deleteWithTombstone(context, batch, 'opportunities', recordOf(each), {
                    lastUpdateTime: each.updateTime,
                }),
            );
            await batch.commit().catch(error => context.logger.warn(error));
        }
    }
};

/** Removes every team's suggestions whose signal has grown too old. */
export const expireSuggestions = async services => {
    for await (const teams of pagesOf(services.db.collection('teams').select())) {
        for (const team of teams) {
            await expireInTeam(createContext(services, { teamId: team.id }));
        }
    }
};
