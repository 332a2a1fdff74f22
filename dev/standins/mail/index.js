import { once } from 'node:events';
import fs from 'node:fs';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { HOST } from '../../stack/ports.js';

// An SMTP server that keeps what it is given and passes nothing on.

export default {
    name: 'mail',
    settings: ({ ports }) => ({
        SMTP_URL: `smtp://${HOST}:${ports.smtp}`,
        MAIL_FROM: 'outreach@tackline.example',
        ACCOUNT_SMTP_URL: `smtp://${HOST}:${ports.smtp}`,
        ACCOUNT_MAIL_FROM: 'accounts@tackline.example',
    }),
    start: async ({ router, ports, dataFolder }) => {
        const file = `${dataFolder}/sent-mail.json`;
        const sent = fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, 'utf8')) : [];

        const keep = async (stream, { envelope }) => {
            const { from, subject, text } = await PostalMime.parse(await buffer(stream));
            sent.unshift({
                id: sent.length + 1,
                from,
                to: envelope.rcptTo[0].address,
                subject,
                text,
            });
            fs.writeFileSync(file, JSON.stringify(sent));
        };
        const smtp = new SMTPServer({
            disabledCommands: ['AUTH', 'STARTTLS'],
            disableReverseLookup: true,
            closeTimeout: 100,
            onData: (stream, session, done) => keep(stream, session).then(() => done(), done),
        });
        await once(smtp.listen(ports.smtp, HOST), 'listening');

        router.get('/sent', (request, response) => response.json(sent));
        return () => new Promise(resolve => smtp.close(resolve));
    },
};
