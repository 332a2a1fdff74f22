import * as v from 'valibot';
import { nameField } from '../common/fields.js';
import { clipText } from '../common/text.js';
import { MAX_SUBJECT_LENGTH } from '../engage/schemas.js';

export const COPILOT_TIMEOUT_MS = 30_000;
export const COPILOT_FAILURE = "The copilot couldn't answer – try again";
export const MODEL_REQUESTS_PER_HOUR = 120;
export const MAX_QUESTION_LENGTH = 8000;
export const MAX_ANSWER_LENGTH = 50_000;

/** What a seller can do about a failure, for the reasons where trying again at once won't help. */
export const COPILOT_FAILURE_HINTS = {
    not_configured:
        'No AI model is set up for this deployment. Ask whoever runs Tackline for you to connect one.',
    rate_limit: `You’ve used this hour’s ${MODEL_REQUESTS_PER_HOUR} AI requests.`,
    too_long: 'This is more text than the model can read at once.',
};

/** The name of a folder, or the title of a conversation. */
export const chatNameSchema = v.object({ name: nameField() });

/** A reply without its markdown, for a mail, the clipboard or a preview. */
export const plainReply = text =>
    text
        .replace(/^ *(```.*|-{3,}) *\n?/gm, '')
        .replace(/^(#{1,6} |> ?)/gm, '')
        .replace(/!\[([^[\]\n]*)\]\([^()\n]*\)/g, '$1')
        .replace(/\[([^[\]\n]+)\]\((?:mailto:)?([^()\s]+)\)/g, (link, label, url) =>
            label === url ? url : `${label} (${url})`,
        )
        .replace(/^( *)\* /gm, '$1- ')
        .replace(/\*\*|`/g, '')
        .replace(/(^|[\s(])([*_])(?!\s)([^*_\n]+)\2(?!\w)/g, '$1$3')
        .trim();

/** Turns a reply into a mail: its "Subject:" line, if it has one, and the plain text below. */
export const mailFromReply = text => {
    const plain = plainReply(text);
    const heading = plain.match(/^Subject: *(.*)$/im);
    return heading
        ? {
              subject: clipText(heading[1].trim(), MAX_SUBJECT_LENGTH),
              body: plain.slice(heading.index + heading[0].length).trim(),
          }
        : { subject: '', body: plain };
};
