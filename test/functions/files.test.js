import { backendEnvironment } from '../../dev/stack/environment.js';
import { testFileStore } from '../support/fileStoreContract.js';
import { ports } from '../support/ports.js';

// The stand-in passes the same tests as a real server does in test/servers.
testFileStore(backendEnvironment(ports));
