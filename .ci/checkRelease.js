import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

// Usage: checkRelease.js BUNDLES BACKEND. Shows that what ships holds nothing of development.

const [bundles, backend] = process.argv.slice(2).map(folder => path.resolve(folder));
const root = path.resolve(import.meta.dirname, '..');
const read = file => fs.readFileSync(file, 'utf8');

const logins = Object.values(JSON.parse(read(`${root}/dev/logins.json`))).flatMap(Object.values);
const DEV_TRACES = [...logins, 'demo-tackline', 'Demo model', 'tackline.example', 'smtp-server'];

const assertClean = file => {
    const text = read(file);
    assert.deepEqual(
        DEV_TRACES.filter(trace => text.includes(trace)),
        [],
        `${file} holds a trace of dev/`,
    );
};

for (const platform of ['ios', 'android']) {
    assertClean(`${bundles}/${platform}.js`);
    const sources = JSON.parse(read(`${bundles}/${platform}.map`)).sources.map(source =>
        path.relative(root, source),
    );
    assert.ok(sources.includes('mobile/index.js'));
    assert.deepEqual(
        sources.filter(source =>
            /^(dev|test|bench|backend)\/|node_modules\/react-native-web\//.test(source),
        ),
        [],
    );
    console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

const backendFiles = fs
    .readdirSync(backend, { recursive: true })
    .filter(name => name.endsWith('.js') && !name.includes('node_modules'));
backendFiles.forEach(name => assertClean(path.join(backend, name)));

const deployed = await import(`${backend}/index.js`);
const { createFunctions } = await import(`${backend}/src/createFunctions.js`);
const loaded = Object.keys(deployed).filter(name => typeof deployed[name] === 'function');
assert.deepEqual(loaded, Object.keys(createFunctions()).sort());

// Heavy libraries load only on first use, so loading the Functions does not prove them present.
const libraries = backendFiles.flatMap(name =>
    [...read(path.join(backend, name)).matchAll(/(?:from |import\()'([^.'][^']*)'[;)]/g)].map(
        match => match[1],
    ),
);
fs.writeFileSync(
    `${backend}/libraries.mjs`,
    [...new Set(libraries)].map(name => `import '${name}';`).join('\n'),
);
await import(`${backend}/libraries.mjs`);
console.log(`backend: ${backendFiles.length} files, loads ${loaded.join(', ')}`);
