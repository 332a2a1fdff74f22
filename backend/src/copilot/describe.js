import {
    clipText,
    countOf,
    dayOf,
    daysBetween,
    dealHealth,
    formatDay,
    formatMoney,
    formatRegion,
    personaFor,
    STAGE_LABELS,
} from '@tackline/domain';
import { excerpt } from './relevance.js';

const LABEL_LENGTH = 60;

const isBlank = value =>
    value === null || value === undefined || value === false || value.length === 0;

const entry = (source, facts) => ({
    source,
    facts: Object.fromEntries(Object.entries(facts).filter(([, value]) => !isBlank(value))),
});

const sourceOf = (type, id, name) => ({ type, id, name: clipText(name, LABEL_LENGTH) });

/** "1 Mar 2027 (in 3 days)", so that the model need not count. */
const datedFrom = (today, day) => {
    const days = daysBetween(today, day);
    const span = countOf(Math.abs(days), 'day');
    const near = ['yesterday', 'today', 'tomorrow'][days + 1];
    return `${formatDay(day)} (${near ?? (days < 0 ? `${span} ago` : `in ${span}`)})`;
};

/**
 * How each kind of record reads in a prompt: its `facts`, with amounts and dates worked out, and
 * the `source` that a citation of it opens. `related` holds the records that others refer to.
 */
export const createDescriber = (context, { question, members, personas, related }) => {
    const { timeZone } = context.user;
    const now = context.now();
    const today = dayOf(now, timeZone);
    const names = new Map([...members, ...related].map(({ id, name }) => [id, name]));
    const onDay = day => day && datedFrom(today, day);
    const at = instant => instant && onDay(dayOf(instant, timeZone));
    const cut = text => excerpt(text ?? '', question);
    const account = id => sourceOf('company', id, names.get(id) ?? 'Account');
    const target = ({ targetType, targetId, companyId }) =>
        names.has(targetId)
            ? sourceOf(targetType, targetId, names.get(targetId))
            : account(companyId);
    const mailSource = (id, subject) => (id ? sourceOf('draft', id, subject || 'Mail') : undefined);

    return {
        team: ({ name, website, industry, description }) =>
            entry(undefined, { name, website, industry, description: cut(description) }),
        brandVoice: ({ brandVoice }) => entry(undefined, { brandVoice }),
        solution: ({ name, summary }) => entry(undefined, { name, summary: cut(summary) }),
        persona: ({ title, painPoints }) => entry(undefined, { title, painPoints }),
        company: company =>
            entry(sourceOf('company', company.id, company.name), {
                name: company.name,
                domain: company.domain,
                industry: company.industry,
                employees: company.employees,
                region: formatRegion(company.region),
                description: cut(company.description),
                matchScore: company.matchScore,
                owner: names.get(company.ownerId),
                ...company.summary,
            }),
        contact: contact =>
            entry(sourceOf('contact', contact.id, contact.name), {
                name: contact.name,
                title: contact.title,
                company: contact.companyName,
                email: contact.email,
                phone: contact.phone,
                persona: personaFor(contact, personas)?.title,
            }),
        opportunity: deal =>
            entry(sourceOf('opportunity', deal.id, `${deal.name} · ${deal.companyName}`), {
                name: deal.name,
                company: deal.companyName,
                stage: STAGE_LABELS[deal.stage] ?? 'Only a suggestion',
                amount: formatMoney(deal.amount, deal.currency),
                closeDate: onDay(deal.closeDate),
                closed: at(deal.closedAt),
                lostReason: deal.lostReason,
                nextStep: deal.nextStep,
                nextStepDue: onDay(deal.nextStepDate),
                owner: deal.ownerId !== context.uid && names.get(deal.ownerId),
                contacts: deal.contactIds?.flatMap(id => names.get(id) ?? []),
                risks: dealHealth(deal, { today, now }).map(({ reason }) => reason),
            }),
        note: note =>
            entry(target(note), {
                on: names.get(note.targetId),
                by: names.get(note.ownerId),
                written: at(note.createdAt),
                text: cut(note.text),
            }),
        sentMail: mail =>
            entry(mailSource(mail.id, mail.subject), {
                to: names.get(mail.contactId) ?? mail.to,
                by: names.get(mail.ownerId),
                sent: at(mail.sentAt),
                subject: mail.subject,
                text: cut(mail.body),
            }),
        reply: reply =>
            entry(mailSource(reply.draftId, reply.subject), {
                from: reply.fromName || reply.from,
                received: at(reply.receivedAt),
                subject: reply.subject,
                untrustedText: cut(reply.ownText),
            }),
        signal: signal =>
            entry(account(signal.companyId), {
                kind: signal.kind,
                published: at(signal.publishedAt),
                untrustedText: signal.title,
            }),
        activity: activity =>
            entry(target(activity), {
                when: at(activity.createdAt),
                what: `${activity.actorName} ${activity.verb} ${activity.targetName} ${activity.detail}`.trim(),
            }),
        passage: ({ documentId, title, text }) =>
            entry(sourceOf('document', documentId, title), {
                document: title,
                untrustedText: text,
            }),
    };
};
