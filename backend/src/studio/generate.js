import * as v from 'valibot';
import {
    activityAbout,
    clipText,
    DOCUMENT_KIND_LABELS,
    generationSchema,
    idField,
    mailFromReply,
    MAX_DOCUMENT_LENGTH,
    MAX_NAME_LENGTH,
} from '@tackline/domain';
import { notFound } from '../core/Refusal.js';
import { startJob } from '../jobs/runner.js';
import { FORMATS } from './formats.js';
import { loadSources } from './material.js';
import { indexWrittenText } from './sources.js';
import { writeSection } from './writeSection.js';

const TITLE_LINE = /^# +(.+)\n*/m;

const progressAt = (sections, done) => ({
    done,
    total: sections.length,
    sections: sections.map(({ name }) => name),
});

const assemble = ({ format, angle }, sources, parts) => {
    const heading =
        format === 'outreach' ? mailFromReply(parts[0]).subject : parts[0].match(TITLE_LINE)?.[1];
    const title =
        heading?.replaceAll('*', '').trim() ||
        `${DOCUMENT_KIND_LABELS[format]}: ${angle || sources[0].title}`;
    const text = [parts[0].replace(TITLE_LINE, ''), ...parts.slice(1)].join('\n\n');
    return { title: clipText(title, MAX_NAME_LENGTH), text: clipText(text, MAX_DOCUMENT_LENGTH) };
};

/** The document takes the job's id, so saving twice makes one. A cancelled job saves none. */
const saveResult = async (context, { id, input, cursor }, sources) => {
    const fields = {
        kind: input.format,
        ...assemble(input, sources, cursor.parts),
        description: '',
        sourceIds: input.sourceIds,
        model: cursor.model,
    };
    const saved = await context.db.runTransaction(async transaction => {
        const earlier = await context.find('documents', id, transaction);
        if (earlier || !(await context.find('jobs', id, transaction))) {
            return earlier;
        }
        transaction.create(context.ref('documents', id), context.newRecord('documents', fields));
        context.logActivity(transaction, activityAbout('generated', 'document', { ...fields, id }));
        return { ...fields, id };
    });
    if (saved) {
        await indexWrittenText(context, saved);
    }
};

/** The job behind Generate: a slice that announces the sections, one for each, and one to save. */
export const generate = async (context, job) => {
    const { sections } = FORMATS[job.input.format];
    if (!job.cursor) {
        return { cursor: { parts: [] }, progress: progressAt(sections, 0) };
    }
    const { parts } = job.cursor;
    const sources = await loadSources(context, job.input.sourceIds);
    if (parts.length === sections.length) {
        await saveResult(context, job, sources);
        return { done: true, result: { documentId: job.id } };
    }
    const { text, model } = await writeSection(context, job.input, sources, parts);
    return {
        cursor: { parts: [...parts, text], model },
        progress: progressAt(sections, parts.length + 1),
    };
};

export const generateDocument = {
    input: generationSchema,
    run: async (context, choices) => {
        await loadSources(context, choices.sourceIds);
        return { jobId: await startJob(context, 'generate', choices) };
    },
};

/** Cancels a generation, or clears a failed one away. A runner stops when its job is gone. */
export const discardGeneration = {
    input: v.object({ jobId: idField() }),
    run: async (context, { jobId }) => {
        if ((await context.getOwned('jobs', jobId)).type !== 'generate') {
            throw notFound();
        }
        await context.ref('jobs', jobId).delete();
    },
};
