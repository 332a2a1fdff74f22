import { portsFrom, ROOT } from '../../dev/stack/ports.js';

/** The tests' ports, apart from those of `npm run dev`. */
export const ports = portsFrom(Number(process.env.TACKLINE_TEST_PORT ?? 15100));

export const OUTPUT_FOLDER = `${ROOT}test/.output`;
