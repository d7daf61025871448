import {spawn, spawnSync} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {findFreePort, stopProcess} from './childProcesses';
import {createCertificate} from './createCertificate';
import {createTemporaryDirectory} from './createTemporaryDirectory';
import {waitUntil} from './waitUntil';

const EXAMPLE_PATH = path.join(__dirname, '../../server/nginx.example.conf');
const TEMPORARY_PATH_NAMES = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

// Debian installs nginx outside an ordinary user's PATH.
const NGINX_COMMAND = ['nginx', '/usr/sbin/nginx'].find(
  command => spawnSync(command, ['-v']).status === 0,
);

export const NGINX_PREREQUISITE = {name: 'nginx', isAvailable: NGINX_COMMAND !== undefined};

/** Starts nginx with the example configuration, changed to listen on loopback without TLS. */
export async function startNginx(firstPort: number, secondPort: number) {
  const {directory, close: removeDirectory} = createTemporaryDirectory();
  const {certificatePath, keyPath} = createCertificate(directory, 'localhost');
  const port = await findFreePort();
  const example = readFileSync(EXAMPLE_PATH, 'utf8')
    .replace(/listen .*;/g, `listen 127.0.0.1:${port};`)
    .replace(':8081', `:${firstPort}`)
    .replace(':8082', `:${secondPort}`)
    .replace('/etc/keychime/certificate.pem', certificatePath)
    .replace('/etc/keychime/key.pem', keyPath);
  const temporaryPaths = TEMPORARY_PATH_NAMES.map(name => `${name}_temp_path ${name};`).join(' ');
  writeFileSync(
    path.join(directory, 'nginx.conf'),
    `daemon off; worker_processes 2; pid nginx.pid; events {} http { ${temporaryPaths}\n${example} }`,
  );

  const commandArguments = ['-p', directory, '-c', 'nginx.conf', '-e', 'stderr'];
  const child = spawn(NGINX_COMMAND ?? 'nginx', commandArguments, {stdio: 'inherit'});
  const url = `http://127.0.0.1:${port}`;
  await waitUntil(() => fetch(`${url}/health`));

  return {
    url,
    async close() {
      await stopProcess(child);
      removeDirectory();
    },
  };
}
