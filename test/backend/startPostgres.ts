import {execFileSync, spawn, spawnSync} from 'node:child_process';
import {chownSync, existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import path from 'node:path';
import {findFreePort, stopProcess} from './childProcesses';
import {createTemporaryDirectory} from './createTemporaryDirectory';
import {waitUntil} from './waitUntil';

const BINARY_DIRECTORY = spawnSync('pg_config', ['--bindir'], {encoding: 'utf8'}).stdout?.trim();

function getBinaryPath(name: string): string {
  return path.join(BINARY_DIRECTORY ?? '', name);
}

export const POSTGRES_PREREQUISITE = {
  name: 'the PostgreSQL server binaries',
  isAvailable: existsSync(getBinaryPath('initdb')),
};

/** PostgreSQL does not run as root, which is the usual user in a container. */
function getClusterOwner(): {uid: number; gid: number} {
  const {uid, gid} = userInfo();
  const getPostgresId = (option: string) => Number(execFileSync('id', [option, 'postgres']));
  return uid === 0 ? {uid: getPostgresId('-u'), gid: getPostgresId('-g')} : {uid, gid};
}

/** Starts a temporary PostgreSQL cluster on loopback, which a test can stop and start again. */
export async function startPostgres() {
  const {directory, close: removeDirectory} = createTemporaryDirectory();
  const port = String(await findFreePort());
  const options = {...getClusterOwner(), cwd: directory, stdio: 'ignore'} as const;
  const addressArguments = ['-h', '127.0.0.1', '-p', port];
  const spawnServer = () =>
    spawn(getBinaryPath('postgres'), ['-D', '.', '-k', '', ...addressArguments], options);
  const waitUntilReady = () =>
    waitUntil(() => spawnSync(getBinaryPath('pg_isready'), addressArguments).status === 0);

  chownSync(directory, options.uid, options.gid);
  execFileSync(getBinaryPath('initdb'), ['--no-sync', '-A', 'trust', '-U', 'test', '.'], options);
  let child = spawnServer();
  await waitUntilReady();

  // SIGINT is PostgreSQL's fast shutdown, which disconnects its clients.
  const stopServer = () => stopProcess(child, 'SIGINT');

  return {
    databaseUrl: `postgres://test@127.0.0.1:${port}/postgres`,
    stopServer,
    async startServer() {
      child = spawnServer();
      await waitUntilReady();
    },
    async close() {
      await stopServer();
      removeDirectory();
    },
  };
}
