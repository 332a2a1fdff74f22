import { MAX_NAME_LENGTH } from '../common/fields.js';
import { clipText } from '../common/text.js';
import { mailFromReply, plainReply } from './messages.js';

const TITLE_LENGTH = 60;

export const CHAT_CONTEXT_TYPES = ['company', 'opportunity', 'contact'];

/** Coach's quick actions: the `type` of record that each asks for, and the kind of Document it saves. */
export const QUICK_ACTIONS = {
    compose_outreach: {
        label: 'Compose outreach',
        type: 'contact',
        prompt: (name, type) =>
            `Write an outreach email ${type === 'opportunity' ? 'about' : 'to'} ${name}.`,
    },
    meeting_prep: {
        label: 'Meeting prep',
        type: 'opportunity',
        prompt: name => `Prep me for my next meeting on ${name}.`,
    },
    account_plan: {
        label: 'Account plan',
        type: 'company',
        documentKind: 'account_plan',
        prompt: name => `Build an account plan for ${name}.`,
    },
    find_buyers: {
        label: 'Find buyers',
        type: 'company',
        prompt: name => `Find the buyers at ${name}.`,
    },
    poc: {
        label: 'POC document',
        type: 'opportunity',
        documentKind: 'poc',
        prompt: name => `Write a proof-of-concept document for ${name}.`,
    },
};

const MEETING_PREP = 'Prep me for a meeting';
const SUGGESTIONS = {
    company: [
        MEETING_PREP,
        'What’s new at this account?',
        'Who should I talk to?',
        'What should I do next?',
    ],
    opportunity: [
        MEETING_PREP,
        'What puts this deal at risk?',
        'What should I do next?',
        'Write a follow-up email',
    ],
    contact: [
        'What do we know about them?',
        'Write a follow-up email',
        MEETING_PREP,
        'Which proof can I share?',
    ],
    none: [
        'How is my pipeline?',
        'Which deals need attention?',
        'What closes this month?',
        'What are my largest deals?',
    ],
};

/** Questions to offer for a type of context, without those that were `asked` already. */
export const suggestedQuestions = (contextType, asked = []) =>
    SUGGESTIONS[contextType ?? 'none'].filter(
        suggestion =>
            !asked.some(
                ({ text, action }) =>
                    (action === 'meeting_prep' ? MEETING_PREP : text) === suggestion,
            ),
    );

/** A conversation's automatic title: its quick action and account, or its first question. */
export const conversationTitle = ({ text, action }, record) => {
    if (action) {
        return clipText(
            `${QUICK_ACTIONS[action].label}: ${record.companyName ?? record.name}`,
            MAX_NAME_LENGTH,
        );
    }
    const line = text.trim().replace(/\s+/g, ' ');
    const title = clipText(line[0].toUpperCase() + line.slice(1), TITLE_LENGTH);
    return line.length > TITLE_LENGTH ? title.replace(/[,;:]? \S{0,15}…$/, '…') : title;
};

/** The Document that a reply is saved as. Its id is the reply's, so saving twice makes one. */
export const documentFromReply = ({ id, text, action }, conversation) => {
    const { subject } = mailFromReply(text);
    const heading = plainReply(text.match(/^#{1,2} (.+)/)?.[1] ?? '');
    return {
        id,
        kind: QUICK_ACTIONS[action]?.documentKind ?? (subject ? 'outreach' : 'account_plan'),
        title: heading || subject || conversation.title,
        text,
    };
};
