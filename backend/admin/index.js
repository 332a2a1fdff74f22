import { createServices } from '../src/createServices.js';
import { Refusal } from '../src/core/Refusal.js';
import accountCommands from './accounts.js';
import directoryCommands from './directory.js';

// A command is { usage, about, run(services, args, print) }.
const COMMANDS = { ...directoryCommands, ...accountCommands };

const usageOf = name =>
    `npm run admin -- ${name} ${COMMANDS[name].usage}\n    ${COMMANDS[name].about}`;

/** Runs an operator's command against the project that the environment names. Gives an exit code. */
export const runAdmin = async ([name, ...args], services = createServices(process.env)) => {
    if (!Object.hasOwn(COMMANDS, name)) {
        console.error(Object.keys(COMMANDS).map(usageOf).join('\n'));
        return 2;
    }
    try {
        await COMMANDS[name].run(services, args, console.log);
        return 0;
    } catch (error) {
        console.error(error instanceof Refusal || error.code ? error.message : error);
        return 1;
    }
};
