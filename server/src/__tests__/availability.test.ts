import {createBackendClient, generateBackendSecret} from '@keychime/protocol';
import {describeWithPrerequisite} from '../../../test/backend/describeWithPrerequisite';
import {NGINX_PREREQUISITE, startNginx} from '../../../test/backend/startNginx';
import {POSTGRES_PREREQUISITE, startPostgres} from '../../../test/backend/startPostgres';
import {waitUntil} from '../../../test/backend/waitUntil';
import {closeAfterTest} from './setUpBackend';
import {setUpProduction} from './setUpProduction';

async function setUpCluster() {
  const postgres = closeAfterTest(await startPostgres());
  const {startInstance, connectPair} = setUpProduction(postgres.databaseUrl);

  /** Connects pairs through the proxy until the hash of one selects the instance at `instanceUrl`. */
  async function connectPairToInstance(
    proxyUrl: string,
    instanceUrl: string,
  ): ReturnType<typeof connectPair> {
    const pair = await connectPair(proxyUrl);
    return createBackendClient({backendUrl: instanceUrl, fetch})
      .relayEnvelope({...pair, envelope: new Uint8Array(1)})
      .then(
        () => pair,
        () => connectPairToInstance(proxyUrl, instanceUrl),
      );
  }

  return {postgres, startInstance, connectPair, connectPairToInstance};
}

describeWithPrerequisite('availability', POSTGRES_PREREQUISITE, () => {
  it('relays for existing and new pairs while PostgreSQL is stopped', async () => {
    const {postgres, startInstance, connectPair} = await setUpCluster();
    const {url} = await startInstance();
    const {relayText} = await connectPair(url);

    await postgres.stopServer();

    expect(await relayText('stopped')).toBe('stopped');
    expect(await (await connectPair(url)).relayText('new pair')).toBe('new pair');
    expect(await (await fetch(`${url}/health`)).json()).toEqual({status: 'degraded'});
  });

  it('stores a registration after PostgreSQL has restarted', async () => {
    const {postgres, startInstance} = await setUpCluster();
    const client = createBackendClient({backendUrl: (await startInstance()).url, fetch});
    await postgres.stopServer();
    await postgres.startServer();

    const registration = client.registerWakeAddress(generateBackendSecret(), {mode: 'instant'});

    await expect(registration).resolves.toBeUndefined();
  });

  describeWithPrerequisite('two instances behind nginx', NGINX_PREREQUISITE, () => {
    it('serves the desktops of both when one is killed and restarted', async () => {
      const {startInstance, connectPairToInstance} = await setUpCluster();
      const [killedInstance, otherInstance] = await Promise.all([startInstance(), startInstance()]);
      const nginx = closeAfterTest(await startNginx(killedInstance.port, otherInstance.port));
      const movedPair = await connectPairToInstance(nginx.url, killedInstance.url);
      const otherPair = await connectPairToInstance(nginx.url, otherInstance.url);

      await killedInstance.close('SIGKILL');

      expect(await otherPair.relayText('killed')).toBe('killed');
      await waitUntil(() => movedPair.relayText('killed'));

      await startInstance({PORT: String(killedInstance.port)});

      // The moved desktop's socket is still open on the other instance, until its next check.
      await waitUntil(() => movedPair.relayText('restarted'));
      expect(await otherPair.relayText('restarted')).toBe('restarted');
      expect(await movedPair.relayText('a'.repeat(1024 * 1024))).toHaveLength(1024 * 1024);
    });
  });
});
