import { element, liveSection } from './dom.js';

liveSection('mail', 'mail/sent', mail => [
    element('strong', mail.subject),
    element('p', `${mail.from.name} → ${mail.to}`),
    element('pre', mail.text),
]);
