import * as v from 'valibot';
import {
    clipText,
    idField,
    MAX_BODY_LENGTH,
    MAX_INSTRUCTION_TO_REWRITE,
    MAX_STEP_LENGTH,
    MAX_SUBJECT_LENGTH,
    requiredTextField,
    textField,
} from '@tackline/domain';
import { askModel } from '../copilot/askModel.js';

const INSTRUCTIONS =
    'Rewrite the sales email in data.draft.body as the seller asks. Keep its language, facts, names ' +
    'and links, and write in data.brandVoice if there is one. Answer with the new body alone, as ' +
    'plain text: no subject line, markdown, placeholders or comment.';

export const rewriteDraft = {
    input: v.object({
        subject: textField(MAX_SUBJECT_LENGTH),
        body: requiredTextField(MAX_STEP_LENGTH, 'Write a message first'),
        instruction: requiredTextField(MAX_INSTRUCTION_TO_REWRITE, 'Say how to rewrite it'),
        contactId: v.nullish(idField()),
    }),
    run: async (context, { instruction, contactId, ...draft }) => {
        const [team, contact] = await Promise.all([
            context.find('teams', context.teamId),
            contactId && context.find('contacts', contactId),
        ]);
        const { text, model } = await askModel(context, {
            task: 'rewrite_mail',
            instructions: INSTRUCTIONS,
            data: {
                draft,
                brandVoice: team.brandVoice,
                seller: { name: context.user.name, company: team.name },
                recipient: contact && {
                    name: contact.name,
                    title: contact.title,
                    company: contact.companyName,
                },
            },
            messages: [{ role: 'user', content: instruction }],
        });
        return { body: clipText(text.trim(), MAX_BODY_LENGTH), model };
    },
};
