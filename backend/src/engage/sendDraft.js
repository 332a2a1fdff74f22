import * as v from 'valibot';
import { activityAbout, idField, outgoingMailSchema, UNSENT_STATES } from '@tackline/domain';
import { Refusal } from '../core/Refusal.js';

/** Freezes the draft with the text on the seller's screen. Gives null if it is already taken. */
const claim = (context, draftId, mail) =>
    context.db.runTransaction(async transaction => {
        const draft = await context.getOwned('drafts', draftId, transaction);
        if (!UNSENT_STATES.includes(draft.state)) {
            return null;
        }
        transaction.update(
            context.ref('drafts', draftId),
            context.editPatch('drafts', draft, { ...mail, state: 'sending', error: null }),
        );
        return draft;
    });

export const sendDraft = {
    input: v.object({ draftId: idField(), ...outgoingMailSchema.entries }),
    run: async (context, { draftId, ...mail }) => {
        const draft = await claim(context, draftId, mail);
        if (!draft) {
            return;
        }
        const ref = context.ref('drafts', draftId);
        try {
            await context.mailer.send({
                senderName: context.user.name,
                to: mail.to,
                subject: mail.subject,
                text: mail.body,
            });
        } catch (cause) {
            const error = `The mail wasn’t sent: ${cause.response ?? cause.details?.message ?? 'the mail server can’t be reached.'}`;
            await ref.update(context.serverPatch('drafts', draft, { state: 'failed', error }));
            throw new Refusal('aborted', error);
        }
        const batch = context.db.batch();
        batch.update(
            ref,
            context.serverPatch('drafts', draft, { state: 'sent', sentAt: context.now() }),
        );
        context.logActivity(
            batch,
            activityAbout('sent', 'draft', { ...draft, name: mail.subject }, `to ${mail.to}`),
        );
        await batch.commit();
    },
};
