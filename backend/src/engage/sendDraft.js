import * as v from 'valibot';
import {
    DAILY_SEND_LIMIT,
    DAY_MS,
    emailKey,
    idField,
    outgoingMailSchema,
    stepDraftFields,
    UNSENT_STATES,
} from '@tackline/domain';
import { parseInput } from '../core/callable.js';
import { lostRace } from '../core/lostRace.js';
import { spendAllowance } from '../core/rateLimit.js';
import { Refusal } from '../core/Refusal.js';
import { composeMail } from './composeMail.js';
import { senderOf } from './mailboxes.js';
import { mailTokens, messageIdFor, newMailToken } from './mailTokens.js';
import { recordFailure, recordSent, SEND_LEASE_MS } from './sendOutcomes.js';
import { dueStep, stepInput } from './steps.js';
import { refuseIfSuppressed } from './suppressions.js';

const DAILY_ALLOWANCE = {
    limit: DAILY_SEND_LIMIT,
    windowMs: DAY_MS,
    message: `You’ve reached the limit of ${DAILY_SEND_LIMIT} mails a day. It resets at midnight UTC.`,
};

/** Gives whether the write was made, or false when another call was there first. */
const wonRace = write =>
    write.then(
        () => true,
        error => (lostRace(error) ? false : Promise.reject(error)),
    );

const stepFieldsOf = async (context, draft, to) => {
    const { enrollment, cadence, step } = await dueStep(context, { ...draft, draftId: draft.id });
    if (emailKey(to) !== emailKey(enrollment.email)) {
        throw new Refusal('invalid-argument', `This step goes to ${enrollment.email}.`, {
            field: 'to',
        });
    }
    return {
        cadenceId: cadence.id,
        cadenceName: cadence.name,
        step: { id: step.id, dayOffset: step.dayOffset },
    };
};

/** The fields that freeze a draft with the text on the seller's screen. */
const sendingFields = async (context, draft, mail, sender, token) => {
    const [step, contact, first] = await Promise.all([
        draft.enrollmentId && stepFieldsOf(context, draft, mail.to),
        draft.contactId && context.find('contacts', draft.contactId),
        draft.threadId && context.find('drafts', draft.threadId),
    ]);
    const thread = first?.ownerId === context.uid && first.state === 'sent' ? first : draft;
    return {
        ...mail,
        ...step,
        state: 'sending',
        error: null,
        outcome: null,
        contactName:
            contact && emailKey(contact.email ?? '') === emailKey(mail.to) ? contact.name : '',
        from: sender.address,
        fromOwnMailbox: sender.own,
        messageId: messageIdFor(token, sender.address),
        threadId: thread.id,
        references: thread.threadMessageIds ?? [],
    };
};

const deliver = async (context, draft, sender, token) => {
    try {
        const message = await composeMail(context, draft, token);
        const mailer = await sender.connect();
        await spendAllowance(context, `send:${context.uid}`, DAILY_ALLOWANCE);
        await refuseIfSuppressed(context, draft.to);
        await mailer.send(message);
    } catch (error) {
        context.logger.warn(`Sending failed: ${error.code ?? error.message}`);
        return recordFailure(context, draft, error);
    }
    return recordSent(context, draft.id);
};

/**
 * Sends a draft at most once. The claim is one write on condition that the draft has not changed
 * since it was read, so of parallel calls exactly one goes on, and the others report its state.
 */
const sendOnce = async (context, draftId, mail) => {
    const ref = context.ref('drafts', draftId);
    const { updateTime } = await ref.get();
    const draft = await context.getOwned('drafts', draftId);
    if (!UNSENT_STATES.includes(draft.state)) {
        return { state: draft.state, error: draft.error ?? null };
    }
    const token = newMailToken();
    const sender = await senderOf(context);
    const fields = await sendingFields(context, draft, mail, sender, token);
    const claim = context.db
        .batch()
        .update(ref, context.editPatch('drafts', draft, fields), { lastUpdateTime: updateTime })
        .create(mailTokens(context).doc(token), {
            teamId: context.teamId,
            draftId,
            to: mail.to,
            sendingUntil: context.now() + SEND_LEASE_MS,
        });
    return (await wonRace(claim.commit()))
        ? deliver(context, { ...draft, ...fields }, sender, token)
        : sendOnce(context, draftId, mail);
};

export const sendDraft = {
    input: v.object({ draftId: idField(), ...outgoingMailSchema.entries }),
    run: (context, { draftId, ...mail }) => sendOnce(context, draftId, mail),
};

const createStepDraft = async (context, input) => {
    const { enrollment, cadence, step } = await dueStep(context, input);
    const [contact, team] = await Promise.all([
        context.get('contacts', enrollment.contactId),
        context.find('teams', context.teamId),
    ]);
    const fields = stepDraftFields(enrollment, cadence, step, {
        contact,
        team,
        sender: context.user,
    });
    parseInput(outgoingMailSchema, fields);
    const draft = context.newRecord('drafts', { ...fields, state: 'draft' });
    await wonRace(context.ref('drafts', input.draftId).create(draft));
    return draft;
};

/** Sends a due step without opening it: as the seller left its draft, or else as the cadence has it. */
export const sendStep = {
    input: stepInput,
    run: async (context, input) => {
        const draft =
            (await context.find('drafts', input.draftId)) ??
            (await createStepDraft(context, input));
        return sendOnce(context, input.draftId, parseInput(outgoingMailSchema, draft));
    },
};
