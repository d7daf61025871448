import type {IncomingMessage, ServerResponse} from 'node:http';
import {json as readJson} from 'node:stream/consumers';
import type {Connect, InlineConfig, ProxyOptions} from 'vite';
import {z} from 'zod';
import {handlePdfRequest} from './handlePdfRequest';
import type {DevHosts} from './startDevHosts';

function createProxyRoute(
  prefix: string,
  target: string | undefined,
): Record<string, ProxyOptions> {
  return target
    ? {[`${prefix}/`]: {target, ws: true, rewrite: path => path.slice(prefix.length)}}
    : {};
}

/** Calls the desktop control that the path names, with the JSON array in the body as its arguments. */
async function callDesktopControl(
  hosts: DevHosts,
  request: IncomingMessage,
  response: ServerResponse,
) {
  const control = Object.entries(hosts.desktop ?? {}).find(
    ([name]) => request.url === `/${name}`,
  )?.[1];
  // Requiring JSON makes a browser refuse the request from any other origin.
  if (typeof control !== 'function' || request.headers['content-type'] !== 'application/json') {
    response.writeHead(404).end();
    return;
  }
  const parameters = z.array(z.unknown()).parse(await readJson(request));
  response.end(JSON.stringify((await Reflect.apply(control, undefined, parameters)) ?? null));
}

/** Returns the Vite configuration that connects the browser to `hosts`. */
export function createHostsConfig(hosts: DevHosts): InlineConfig {
  const serverOptions = {
    host: '127.0.0.1',
    proxy: {
      ...createProxyRoute('/backend', hosts.backend.url),
      ...createProxyRoute('/desktop', hosts.desktop?.url),
    },
  };

  function addRoutes({middlewares}: {middlewares: Connect.Server}) {
    middlewares.use('/dev-api/desktop', (request, response, next) =>
      callDesktopControl(hosts, request, response).catch(next),
    );
    middlewares.use('/dev-api/pdf', (request, response, next) =>
      handlePdfRequest(request, response).catch(next),
    );
  }

  return {
    server: serverOptions,
    preview: serverOptions,
    plugins: [{name: 'dev-api', configureServer: addRoutes, configurePreviewServer: addRoutes}],
  };
}
