import {runMain} from '@hayamimi/server/runtime/runMain';
import getPort from 'get-port';
import {localUrl, startFrontEnd} from './frontEnds';
import {readDevOptions} from './server/options';
import {startDevBackend} from './server/startDevBackend';
import {loadIcons} from './simulator/stock/pictures';

await runMain(async () => {
  const options = readDevOptions(process.env);
  // A port that was asked for is kept. A default gives way when something else holds it.
  const port = process.env.PORT ? options.port : await getPort({port: options.port});
  const devPort = process.env.DEV_PORT ? options.devPort : await getPort({port: options.devPort});
  const previewPort = await getPort({port: options.port && options.port + 1});
  const consolePort = await getPort({port: options.port && options.port + 2});

  const consoleUrl = localUrl(consolePort);
  // Otherwise the first alert arrives before its picture.
  await loadIcons();
  const backend = await startDevBackend({...options, port, devPort, consoleUrl});
  const frontEnds = await Promise.all([
    startFrontEnd('preview', previewPort, backend),
    startFrontEnd('console', consolePort, backend),
  ]);

  console.log(`
Hayamimi is running. Open the phone preview to start.

  Phone preview  ${localUrl(previewPort)}
  Already full   ${localUrl(previewPort)}/sample
  Web console    ${consoleUrl}

  API            ${backend.apiUrl}
  Dev controls   ${backend.devUrl}
`);

  return async () => {
    await Promise.all(frontEnds.map(frontEnd => frontEnd.close()));
    await backend.close();
  };
});
