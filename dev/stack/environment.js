import { STAND_INS } from '../standins/index.js';
import { HOST, PROJECT_ID } from './ports.js';

/** Where the local stack's parts answer. */
export const addressesOf = ports => ({
    ports,
    webUrl: `http://${HOST}:${ports.web}`,
    functionsUrl: `http://${HOST}:${ports.functions}/${PROJECT_ID}/us-central1`,
});

/** What mobile/src/config.js gives in a phone build. */
export const appConfigOf = ports => ({
    firebase: { apiKey: 'demo-key', projectId: PROJECT_ID },
    addresses: {
        auth: `${HOST}:${ports.auth}`,
        firestore: `${HOST}:${ports.firestore}`,
        functions: `${HOST}:${ports.functions}`,
    },
    webDomain: 'app.tackline.example',
});

/** The backend's settings, and what keeps Google's libraries from seeking a metadata server. */
export const backendEnvironment = ports =>
    Object.assign(
        { METADATA_SERVER_DETECTION: 'none', GCE_METADATA_HOST: `${HOST}:${ports.deadEnd}` },
        ...STAND_INS.map(standIn => standIn.settings?.(addressesOf(ports))),
    );

/** Points this process's firebase-admin, and the backend's services, at the local stack. */
export const aimAtStack = ports =>
    Object.assign(process.env, backendEnvironment(ports), {
        GOOGLE_CLOUD_PROJECT: PROJECT_ID,
        FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
        FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    });
