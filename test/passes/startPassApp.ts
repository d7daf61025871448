import {act, screen} from '@testing-library/react-native';
import {createMemoryStateStorage} from '../../dev/fakes/fakeState';
import {createMemoryStorage} from '../../dev/fakes/storage';
import {runBackgroundTask} from '../../src/app';
import {pairDesktop} from '../../src/entities/desktop';
import type {KeyValueStorage} from '../../src/shared/services';
import {startTestBackend, type TestBackend} from '../backend';
import {createMemoryRepository} from '../backend/createMemoryRepository';
import {createTestServices, renderApp, startTestApp} from '../renderApp';
import {createPassDesktop, type PassDesktop} from './createPassDesktop';

const repository = createMemoryRepository();
let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend({repository, getNow: createTestServices().clock.getNow});
});

afterAll(() => backend.close());

export const findRegistration = (address: string) => repository.findRegistration(address, 0);

export type PassApp = Awaited<ReturnType<typeof startPassApp>>;

/** Starts an unpaired phone that reaches the real backend and the desktops of `addDesktop`. */
export async function startPassApp({hasBackend = true} = {}) {
  const desktops: PassDesktop[] = [];
  const backendState = {isRunning: true};
  const stateStorage = createMemoryStateStorage();
  const databases: Record<string, KeyValueStorage> = {};

  async function routeRequest(input: RequestInfo | URL, init?: RequestInit) {
    const desktop = desktops.find(({link}) => link.addresses.includes(new URL(String(input)).host));
    if (desktop) {
      const envelope = new Uint8Array(await new Response(init?.body).arrayBuffer());
      return new Response(new Uint8Array(await desktop.handleEnvelope(envelope)));
    }
    return backendState.isRunning ? fetch(input, init) : new Response(null, {status: 502});
  }

  /** Each call starts a new process on the same phone. */
  async function startProcess() {
    const services = createTestServices({
      stateStorage,
      openDatabase: name => (databases[name] ??= createMemoryStorage()),
      http: {backendUrl: hasBackend ? backend.url : null, fetch: routeRequest},
    });
    const setInstantDelivery = jest.spyOn(services.push, 'setInstantDelivery').mockResolvedValue();
    services.permissions.setStatus('notifications', 'granted');
    const {store} = await startTestApp(services);
    return {
      services,
      store,
      setInstantDelivery,
      runTask: () => store.dispatch(runBackgroundTask()),
    };
  }

  const app = await startProcess();

  /** Pairs a new desktop without a wake-up. */
  async function addDesktop(state: Partial<PassDesktop['state']> = {}) {
    const desktop = await createPassDesktop(desktops.length + 1);
    Object.assign(desktop.state, state);
    desktops.push(desktop);
    await app.store.dispatch(pairDesktop(desktop.link, 'Phone'));
    return desktop;
  }

  return {...app, backendState, startProcess, addDesktop};
}

/** Like `startPassApp`, with one paired desktop and a completed wake-up. */
export async function startWithDesktop(
  state?: Partial<PassDesktop['state']>,
  options?: {hasBackend: boolean},
) {
  const app = await startPassApp(options);
  const desktop = await app.addDesktop(state);
  await app.runTask();
  return {...app, desktop};
}

export async function renderPasses(app: Pick<PassApp, 'services' | 'store' | 'runTask'>) {
  app.services.nativeEvents.queueEvent({type: 'linkOpened', url: 'keychime://passes'});
  await renderApp(app);
  await screen.findByRole('heading', {name: 'Passes'});
  await act(app.runTask);
}
