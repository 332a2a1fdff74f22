import { runJob } from '../../backend/src/jobs/runner.js';
import { uploadFile } from './files.js';

const FILE_NAME = 'Expo badge scans.csv';
const BADGE_SCANS = `First Name,Last Name,Job Title,Company,Email
Noor,Haddad,Head of Operations,Saltmarsh Freight,noor@saltmarsh.example
Emil,Strand,Fleet Manager,Saltmarsh Freight,emil at saltmarsh
Wren,Okafor,Procurement Lead,Tern Cold Storage,wren@terncold.example
,,Student,,
`;

/** One finished import, with a kept and a refused problem in its report. */
export const seedTransfer = async ({ owner }) => {
    const { id } = await owner.call('startImport', {
        key: await uploadFile(owner, FILE_NAME, BADGE_SCANS),
        fileName: FILE_NAME,
        choices: { kind: 'contacts' },
    });
    await runJob(owner, owner.teamId, id);
};
