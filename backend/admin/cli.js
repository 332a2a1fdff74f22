import { runAdmin } from './index.js';

process.exitCode = await runAdmin(process.argv.slice(2));
