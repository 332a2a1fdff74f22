import { COPILOT_TIMEOUT_MS, MAX_ANSWER_LENGTH } from '@tackline/domain';

// llama.cpp names the error's type, OpenAI its code, and vLLM only says so in the message.
const PROMPT_TOO_LONG = /context[ _](size|length)/i;

const explained = error => {
    const tooLong = error.status === 400 && PROMPT_TOO_LONG.test(`${error.code} ${error.message}`);
    return tooLong ? Object.assign(error, { reason: 'too_long' }) : error;
};

const readAnswer = async (stream, onText) => {
    const answer = { text: '', model: '' };
    let ending;
    for await (const { model, choices } of stream) {
        const { delta, finish_reason: finishReason } = choices?.[0] ?? {};
        answer.model = model || answer.model;
        ending = finishReason ?? ending;
        answer.text += delta?.content ?? '';
        if (delta?.refusal || answer.text.length > MAX_ANSWER_LENGTH) {
            ending = delta?.refusal ? 'refusal' : 'length';
            break;
        }
        if (delta?.content) {
            onText?.(answer.text);
        }
    }
    // An aborted stream ends the loop without throwing.
    if (ending !== 'stop' || !answer.text.trim()) {
        throw new Error(`The model's answer did not finish (${ending ?? 'cut off'})`);
    }
    return answer;
};

/** A client of the chat-completions protocol at AI_BASE_URL. There is no default host. */
export const createModel = settings => {
    let client;
    const connect = async () => {
        const baseURL = settings.httpUrl('AI_BASE_URL');
        const { default: OpenAI } = await import('openai');
        // The client insists on a key, though a self-hosted server may not want one.
        const apiKey = settings.optional('AI_API_KEY') ?? 'none';
        return new OpenAI({ baseURL, apiKey, maxRetries: 0 });
    };

    return {
        /**
         * Streams an answer, calling `onText` with the text so far, and gives `{ text, model }`.
         * Throws when the answer is refused, cut off, aborted by `signal` or not done in 30 s. The
         * error's `reason` is 'too_long' when the prompt does not fit the model.
         */
        async complete(messages, { onText, signal } = {}) {
            client ??= await connect();
            const timeout = new AbortController();
            const timer = setTimeout(() => timeout.abort(), COPILOT_TIMEOUT_MS);
            try {
                const stream = await client.chat.completions.create(
                    { model: settings.required('AI_MODEL'), messages, stream: true },
                    { signal: signal ? AbortSignal.any([signal, timeout.signal]) : timeout.signal },
                );
                return await readAnswer(stream, onText);
            } catch (error) {
                throw explained(error);
            } finally {
                clearTimeout(timer);
            }
        },
    };
};
