import fs from 'node:fs';
import path from 'node:path';

// A deployment uploads one folder and cannot reach a sibling workspace. This gathers the backend
// and the domain package into one: backend/dist, or the folder given.

const backend = path.resolve(import.meta.dirname, '..');
const out = path.resolve(process.argv[2] ?? backend, 'dist');
const copy = (from, to = from) =>
    fs.cpSync(path.join(backend, from), path.join(out, to), { recursive: true });

fs.rmSync(out, { recursive: true, force: true });
copy('src');
copy('index.js');
copy('../domain', 'domain');
fs.readdirSync(backend)
    .filter(name => name.startsWith('.env'))
    .forEach(name => copy(name));

const manifest = JSON.parse(fs.readFileSync(path.join(backend, 'package.json')));
manifest.dependencies['@tackline/domain'] = 'file:domain';
fs.writeFileSync(path.join(out, 'package.json'), JSON.stringify(manifest, null, 4));
console.log(`The deployable backend is in ${out}`);
