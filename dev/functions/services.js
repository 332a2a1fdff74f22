import { createServices } from '../../backend/src/createServices.js';

/** The backend's services, with the stand-ins' addresses in `environment`. */
export const createDevServices = (environment, handedIn) =>
    createServices(environment, { ...handedIn });
