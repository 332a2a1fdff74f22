import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { registry } from '../../backend/src/areas.js';
import { createSettings } from '../../backend/src/core/settings.js';
import { ROOT } from '../../dev/stack/ports.js';

const read = file => fs.readFileSync(ROOT + file, 'utf8');
const found = (text, pattern) =>
    [...new Set([...text.matchAll(pattern)].map(match => match[1]))].sort();

test('the documented list holds exactly the backend’s settings, and marks its secrets', () => {
    const [list] = read('docs/configuration.md').split('### Phone build');
    const code = fs
        .readdirSync(`${ROOT}backend/src`, { recursive: true })
        .filter(name => name.endsWith('.js'))
        .map(name => read(`backend/src/${name}`))
        .join('');
    assert.deepEqual(found(list, /^\| `(\w+)`/gm), found(code, /settings\.\w+\('(\w+)'/g));
    assert.deepEqual(found(list, /^\| `(\w+)` \| yes/gm), [...registry.secrets].sort());
});

test('a missing or unencrypted setting is named in the error', () => {
    const settings = createSettings({ FILES_URL: 'http://files.example/bucket' });
    assert.throws(() => settings.required('SMTP_URL'), /SMTP_URL is missing/);
    assert.throws(() => settings.httpUrl('FILES_URL'), /FILES_URL must be an https address/);
});
