import * as v from 'valibot';
import { clipText, MAX_BRAND_VOICE_LENGTH, sourceIdsField } from '@tackline/domain';
import { askModel } from '../copilot/askModel.js';
import { gatherMaterial, loadSources } from './material.js';

const INSTRUCTIONS =
    'You describe how a company writes, from the brand documents in `sources`, so that another ' +
    'writer can sound the same. Cover tone, sentence length, point of view, and words to use and ' +
    'to avoid, and quote one typical sentence. Keep any style rules that the documents state. ' +
    'Answer in plain text with no Markdown.';

/** Proposes a brand voice. Nothing is stored until the team's owner saves it. */
export const draftBrandVoice = {
    access: 'teamOwner',
    input: v.object({ sourceIds: sourceIdsField }),
    run: async (context, { sourceIds }) => {
        const sources = await gatherMaterial(context, await loadSources(context, sourceIds));
        const { text, model } = await askModel(context, {
            task: 'brand_voice',
            instructions: INSTRUCTIONS,
            data: { sources },
            messages: [{ role: 'user', content: 'Describe our brand voice in under 180 words.' }],
        });
        return { brandVoice: clipText(text.trim(), MAX_BRAND_VOICE_LENGTH), model };
    },
};
