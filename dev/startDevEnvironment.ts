import {createServer, mergeConfig} from 'vite';
import {createHostsConfig} from './server/createHostsConfig';
import {createViteConfig} from './server/createViteConfig';
import {startDevHosts} from './server/startDevHosts';

async function startDevEnvironment() {
  const databaseUrl = process.env.DATABASE_URL;
  const hosts = await startDevHosts({databaseUrl, desktopDataDirectory: 'build/dev-desktop'});
  const viteServer = await createServer(mergeConfig(createViteConfig(), createHostsConfig(hosts)));
  await viteServer.listen();

  process.once('SIGINT', async () => {
    await Promise.all([viteServer.close(), hosts.close()]);
    process.exit();
  });
  console.log(
    databaseUrl
      ? 'The server uses PostgreSQL.'
      : 'DATABASE_URL is not set, so the server keeps its records in memory.',
  );
  console.log(`Keychime is at ${viteServer.resolvedUrls?.local[0]}`);
}

startDevEnvironment();
