import {ensureDatabase, serverUrl} from '../../dev/server/databases';
import {runMain} from '../src/runtime/runMain';

/** Without PostgreSQL, say so once instead of failing every test. */
export const setup = () => runMain(() => ensureDatabase(serverUrl()));
