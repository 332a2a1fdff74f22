import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/**
 * A chat-completions server on loopback that a test scripts. Its `script({ say, end, response })`
 * answers each request, and `prompts` holds the messages of every request so far.
 */
export const startModelServer = async () => {
    const fake = { prompts: [], script: null };
    const server = createServer(async (request, response) => {
        fake.prompts.push((await json(request)).messages);
        const send = choice =>
            response.write(`data: ${JSON.stringify({ model: 'scripted', choices: [choice] })}\n\n`);
        response.setHeader('content-type', 'text/event-stream');
        await fake.script({
            response,
            say: content => send({ delta: { content } }),
            end: (reason = 'stop', delta = {}) => {
                send({ delta, finish_reason: reason });
                response.end('data: [DONE]\n\n');
            },
        });
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return Object.assign(fake, {
        settings: {
            AI_BASE_URL: `http://127.0.0.1:${server.address().port}`,
            AI_MODEL: 'scripted',
        },
        answers: text => {
            fake.script = ({ end }) => end('stop', { content: text });
        },
        close: () => server.close().closeAllConnections(),
    });
};
