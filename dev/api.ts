import {runMain} from '@hayamimi/server/runtime/runMain';
import {readDevOptions} from './server/options';
import {startDevBackend} from './server/startDevBackend';

await runMain(async () => {
  const backend = await startDevBackend(readDevOptions(process.env));
  console.log(`API           ${backend.apiUrl}\nDev controls  ${backend.devUrl}`);
  return backend.close;
});
