import { questionStems, textStems } from '../../../backend/src/search/stems.js';
import { accountView } from './account.js';
import { ACCOUNT_ANSWERS, briefing } from './accountAnswers.js';
import { debrief } from './debrief.js';
import { PIPELINE_ANSWERS, pipelineOverview } from './pipelineAnswers.js';
import { blocks, bullets, cited, sentencesOf } from './wording.js';

const NOT_FOUND = 'No note, mail or document speaks of that. Here is what your records show.';

const answerBy = (answers, data, question) =>
    answers.find(([pattern]) => pattern.test(question))?.[1](data, question);

/** Quotes the sentences of notes, mail and documents that share most words with the question. */
const quotes = (data, question) => {
    const {
        focus = [],
        notes = [],
        replies = [],
        sentMail = [],
        signals = [],
        passages = [],
    } = data;
    const names = textStems(focus.map(({ name }) => name).join(' '));
    const wanted = questionStems(question).filter(stem => !names.includes(stem));
    const found = [...notes, ...replies, ...sentMail, ...signals, ...passages]
        .flatMap(record =>
            sentencesOf(record.text ?? record.untrustedText ?? '').map(sentence => ({
                line: cited(
                    `“${sentence}” (${record.document ?? record.from ?? record.by ?? 'news'})`,
                    record,
                ),
                shared: wanted.filter(stem => textStems(sentence).includes(stem)).length,
            })),
        )
        .sort((a, b) => b.shared - a.shared)
        .filter(
            ({ shared }, index, [best]) =>
                shared >= Math.max(1, wanted.length / 2) && shared === best.shared && index < 3,
        );
    return found.length > 0 && blocks('From your records:', bullets(found.map(({ line }) => line)));
};

const chat = (data, question) => {
    const view = data.focus && data.companies && accountView(data);
    return (
        (data.pipeline && answerBy(PIPELINE_ANSWERS, data, question)) ||
        (view && answerBy(ACCOUNT_ANSWERS, view, question)) ||
        quotes(data, question) ||
        blocks(
            question.includes('?') && NOT_FOUND,
            view ? briefing(view) : data.pipeline && pipelineOverview(data),
        )
    );
};

export const copilotTasks = { chat, debrief };
