// Writes the two files with which the web domain lets the app open its links.
const fs = require('node:fs');
const path = require('node:path');

const APP_ID = 'com.tackline';
const LINKED_FOLDERS = ['companies', 'opportunities', 'contacts', 'copilot', 'studio'];

const [teamId, fingerprints] = ['TACKLINE_APPLE_TEAM_ID', 'TACKLINE_ANDROID_CERT_SHA256'].map(
    name => {
        if (!process.env[name]) {
            console.error(`The setting ${name} is missing.`);
            process.exit(1);
        }
        return process.env[name];
    },
);

const files = {
    'apple-app-site-association': {
        applinks: {
            details: [
                {
                    appIDs: [`${teamId}.${APP_ID}`],
                    components: LINKED_FOLDERS.map(name => ({ '/': `/${name}/?*` })),
                },
            ],
        },
    },
    'assetlinks.json': [
        {
            relation: ['delegate_permission/common.handle_all_urls'],
            target: {
                namespace: 'android_app',
                package_name: APP_ID,
                sha256_cert_fingerprints: fingerprints.split(','),
            },
        },
    ],
};

const folder = path.resolve(process.argv[2] ?? 'build', '.well-known');
fs.mkdirSync(folder, { recursive: true });
for (const [name, content] of Object.entries(files)) {
    fs.writeFileSync(path.join(folder, name), `${JSON.stringify(content, null, 2)}\n`);
    console.log(path.join(folder, name));
}
