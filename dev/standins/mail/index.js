import fs from 'node:fs';
import express from 'express';
import { HOST } from '../../stack/ports.js';
import { bounce, outOfOffice, reply } from './answers.js';
import { startMailServers } from './mailServers.js';

const MAIL_FROM = 'outreach@tackline.example';
const ANSWERS = { reply, outOfOffice, bounce };

export default {
    name: 'mail',
    settings: ({ ports, webUrl, functionsUrl }) => ({
        SMTP_URL: `smtp://${HOST}:${ports.smtp}`,
        IMAP_URL: `imap://${encodeURIComponent(MAIL_FROM)}:local@${HOST}:${ports.imap}`,
        MAIL_FROM,
        MAILBOX_KEY: 'a key for the local stack and for nothing else',
        UNSUBSCRIBE_URL: `${functionsUrl}/unsubscribe`,
        ACCOUNT_SMTP_URL: `smtp://${HOST}:${ports.smtp}`,
        ACCOUNT_MAIL_FROM: 'accounts@tackline.example',
        DEV_MAIL_URL: `${webUrl}/dev/mail`,
    }),
    start: async ({ router, services, ports, dataFolder }) => {
        const file = `${dataFolder}/mail.json`;
        const { events, sent, inboxes, deliver, stop } = await startMailServers({
            ports,
            state: fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, 'utf8')) : {},
        });
        const save = () => fs.writeFileSync(file, JSON.stringify({ sent, inboxes }));
        events.on('sent', save).on('delivered', save);

        router.get('/sent', (request, response) =>
            response.json(sent.map(({ raw, ...mail }) => mail)),
        );
        router.post('/answer', express.json(), ({ body: { messageId, kind, text } }, response) => {
            deliver(
                ANSWERS[kind](
                    sent.find(mail => mail.messageId === messageId),
                    { text },
                ),
            );
            response.json({});
        });
        router.post('/read', async (request, response) => {
            await services.registry.schedules.readInboxes.run(services);
            response.json({});
        });
        return stop;
    },
};

/** Puts the prospect's answer to a sent mail into the running stack's inbox. */
export const answerAsProspect = (messageId, kind, text) =>
    fetch(`${process.env.DEV_MAIL_URL}/answer`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ messageId, kind, text }),
    });
