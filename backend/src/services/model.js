import { COPILOT_TIMEOUT_MS } from '@tackline/domain';

/** A client of the chat-completions protocol at AI_BASE_URL. There is no default host. */
export const createModel = settings => {
    let client;
    const connect = async () => {
        const { default: OpenAI } = await import('openai');
        client ??= new OpenAI({
            baseURL: settings.httpUrl('AI_BASE_URL'),
            // The client insists on a key, though a self-hosted server may not want one.
            apiKey: settings.optional('AI_API_KEY') ?? 'none',
            maxRetries: 0,
        });
        return client;
    };

    return {
        /**
         * Streams an answer, calling `onText` with the text so far, and gives `{ text, model }`.
         * Throws when the answer is refused, cut off, aborted by `signal` or not done in 30 s.
         */
        async complete(messages, { onText, signal } = {}) {
            const timeout = AbortSignal.timeout(COPILOT_TIMEOUT_MS);
            const stream = await (
                await connect()
            ).chat.completions.create(
                { model: settings.required('AI_MODEL'), messages, stream: true },
                { signal: signal ? AbortSignal.any([signal, timeout]) : timeout },
            );
            const answer = { text: '', model: '' };
            let ending;
            for await (const { model, choices } of stream) {
                answer.model = model ?? answer.model;
                ending = choices?.[0]?.finish_reason ?? ending;
                if (choices?.[0]?.delta?.content) {
                    answer.text += choices[0].delta.content;
                    onText?.(answer.text);
                }
            }
            // An aborted stream ends the loop without throwing.
            if (ending !== 'stop' || !answer.text.trim()) {
                throw new Error(`The model's answer did not finish (${ending ?? 'cut off'})`);
            }
            return answer;
        },
    };
};
