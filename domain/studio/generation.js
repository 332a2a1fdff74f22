import * as v from 'valibot';
import { idField, textField } from '../common/fields.js';

export const GENERATED_FORMATS = ['podcast', 'white_paper', 'blog', 'outreach'];
export const MAX_GENERATION_SOURCES = 10;
export const MAX_BRAND_VOICE_LENGTH = 5000;

export const sourceIdsField = v.pipe(
    v.array(idField()),
    v.transform(ids => [...new Set(ids)]),
    v.minLength(1, 'Choose at least one source'),
    v.maxLength(MAX_GENERATION_SOURCES, `Choose at most ${MAX_GENERATION_SOURCES} sources`),
);

export const generationSchema = v.object({
    sourceIds: sourceIdsField,
    format: v.picklist(GENERATED_FORMATS, 'Choose a format'),
    personaId: v.nullish(idField(), null),
    angle: v.optional(textField(500), ''),
});

export const brandVoiceSchema = v.object({ brandVoice: textField(MAX_BRAND_VOICE_LENGTH) });
