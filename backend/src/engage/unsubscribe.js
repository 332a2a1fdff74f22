import { mailOfToken } from './mailTokens.js';
import { patchMail } from './sendOutcomes.js';
import { prepareSuppression } from './suppressions.js';

const STYLE = `
    :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
    body { max-width: 26rem; margin: 18vh auto; padding: 0 24px; text-align: center }
    button { padding: 15px 32px; border: 0; border-radius: 14px; font: inherit; font-weight: 700;
        color: #fff; background: #6200ee; cursor: pointer }`;

const HEADERS = {
    'Cache-Control': 'no-store',
    'Referrer-Policy': 'no-referrer',
    'X-Robots-Tag': 'noindex',
    'Content-Security-Policy':
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
};

// These pages hold no text from a user or from the request.
const page = (title, content) => `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${title}</title><style>${STYLE}</style><main><h1>${title}</h1>${content}</main></html>`;

const ASK = page(
    'Stop these emails?',
    `<p>You will get no more outreach from the company that wrote to you.</p>
    <form method="post"><button name="List-Unsubscribe" value="One-Click">Unsubscribe</button></form>`,
);
const DONE = page('You’re unsubscribed', '<p>You will get no more of these emails.</p>');
const UNKNOWN = page(
    'This link isn’t valid',
    '<p>Check that all of it was copied, or reply to the email with the word “unsubscribe”.</p>',
);

/** Link scanners GET every link in a mail, so only a POST opts out. It needs no sign-in or plan. */
export const unsubscribe = async (services, { method, query: { token } }, response) => {
    const answer = (status, html) => response.status(status).set(HEADERS).type('html').send(html);
    const wellFormed = typeof token === 'string' && /^[0-9a-f]{32}$/.test(token);
    const match = wellFormed && (await mailOfToken(services, token));
    if (!match) {
        return answer(404, UNKNOWN);
    }
    if (method !== 'POST') {
        return answer(200, ASK);
    }
    const { context, draft, to } = match;
    await context.db.runTransaction(async transaction => {
        (await prepareSuppression(context, transaction, to, 'unsubscribed'))();
        if (draft?.state === 'sent') {
            patchMail(context, transaction, draft, { outcome: 'unsubscribed' });
        }
    });
    return answer(200, DONE);
};
