import { COPILOT_FAILURE, podcastTurns } from '@tackline/domain';
import { askModel } from '../copilot/askModel.js';
import { Refusal } from '../core/Refusal.js';
import { FORMATS } from './formats.js';
import { gatherMaterial } from './material.js';

const INSTRUCTIONS =
    'You write one section of a piece of sales content for the company in the data. Take every ' +
    'fact and figure from `sources`, and draw on each source that has something to add. Match the ' +
    'tone and wording that `brandVoice` describes. When they are given, write for the `persona` ' +
    'and build on the `angle`. `written` holds the earlier sections: carry on from them without ' +
    'repeating them. Answer with the section alone.';

const hasTwoSpeakers = text => podcastTurns(text).some(({ speaker }) => speaker === 1);

/** Has the model write the section that follows those `written`. Gives `{ text, model }`. */
export const writeSection = async (context, { format, personaId, angle }, sources, written) => {
    const { style, sections } = FORMATS[format];
    const step = written.length;
    const { name, topic, words, brief } = sections[step];
    const [team, persona] = await Promise.all([
        context.find('teams', context.teamId),
        personaId && context.find('personas', personaId),
    ]);
    const focus = angle || persona?.painPoints.join(' ');
    const data = {
        format,
        section: { name, topic, isLast: step === sections.length - 1 },
        company: { name: team.name, description: team.description },
        seller: context.user.name,
        brandVoice: team.brandVoice,
        persona: persona && {
            title: persona.title,
            department: persona.department,
            painPoints: persona.painPoints,
        },
        angle,
        sources: await gatherMaterial(context, sources, {
            focus,
            topic,
            step,
            steps: sections.length,
        }),
        written,
    };
    const request = `Write section ${step + 1} of ${sections.length}, in about ${words} words. ${brief}`;

    const ask = async counted => {
        const { text, model } = await askModel(context, {
            task: 'generate',
            instructions: `${INSTRUCTIONS} ${style}`,
            data,
            messages: [{ role: 'user', content: request }],
            counted,
        });
        if (format === 'podcast' && !hasTwoSpeakers(text)) {
            throw new Refusal('aborted', COPILOT_FAILURE);
        }
        return { text: text.trim(), model };
    };

    // A piece counts once towards the seller's limit. One slow answer shouldn't cost the whole of it.
    return ask(step === 0).catch(error => {
        if (error.message !== COPILOT_FAILURE) {
            throw error;
        }
        return ask(false);
    });
};
