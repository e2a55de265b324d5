import {fileURLToPath} from 'node:url';
import {readSettings, releaseSettings} from './config';
import {createSmtpSender} from './consoleAccess/messageSender';
import type {Services} from './context';
import {configureProviders} from './identity/providers';
import {createConnector} from './marketplaces/connector/connector';
import {loadProfiles} from './marketplaces/connector/loadProfiles';
import {systemClock} from './runtime/clock';
import {runMain} from './runtime/runMain';
import {startServer} from './startServer';

await runMain(async () => {
  const config = readSettings(releaseSettings, process.env);
  const {SMTP_URL, MAIL_FROM} = config;
  const profiles = await loadProfiles(config.MARKETPLACE_PROFILES);

  // A push gateway, a purchase check and an SMS sender are handed in here: see docs/services.md.
  const services: Services = {
    clock: systemClock,
    sources: profiles.map(profile => createConnector(profile, process.env)),
    identity: configureProviders(config),
    mail: SMTP_URL && MAIL_FROM ? createSmtpSender(SMTP_URL, MAIL_FROM) : undefined,
  };

  const consoleDirectory = fileURLToPath(new URL('../../console/dist', import.meta.url));
  const server = await startServer(config, services, consoleDirectory);
  return server.stop;
});
