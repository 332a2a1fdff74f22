import { testFileStore } from '../support/fileStoreContract.js';

// Against the S3 server that FILES_URL, FILES_ACCESS_KEY and FILES_SECRET_KEY name.
testFileStore(process.env);
