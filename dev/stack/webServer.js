import { once } from 'node:events';
import express from 'express';
import { STAND_INS } from '../standins/index.js';
import { addressesOf } from './environment.js';
import { HOST, ROOT } from './ports.js';

/** Starts the stand-ins and the server that holds them and the dev page. The preview joins it. */
export const startWebServer = async (ports, { services, dataFolder }) => {
    const app = express();
    const stops = [];
    for (const standIn of STAND_INS) {
        const router = express.Router();
        stops.push(await standIn.start({ router, services, dataFolder, ...addressesOf(ports) }));
        app.use(`/dev/${standIn.name}`, router);
    }
    app.get('/dev/logins.json', (request, response) =>
        response.sendFile('logins.json', { root: `${ROOT}dev` }),
    );
    app.use('/dev', express.static(`${ROOT}dev/page`));

    const server = app.listen(ports.web, HOST);
    await once(server, 'listening');

    const stop = async () => {
        server.close().closeAllConnections();
        await Promise.all(stops.map(each => each?.()));
    };
    return { app, server, stop };
};
