import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {configSchema, startDaemon, type Daemon} from '@keychime/desktop';
import {getTokenKeys, type TemplateDraft} from '@keychime/protocol';
import {deliverPassMail, writeSampleData} from './sample-data';

const HOST = '127.0.0.1';

type DevDesktopOptions = {
  dataDirectory: string;
  backendUrl?: string;
  /** If false, the daemon has no sources and indexes nothing. */
  hasSampleData?: boolean;
};

/** `detail` is a file name, or the text that the action received. */
type DevDesktopEffect =
  {type: 'open' | 'reveal'; detail: string} | {type: 'action'; actionName: string; detail: string};

export type DevDesktop = Awaited<ReturnType<typeof startDevDesktop>>;

type DraftFields = Pick<TemplateDraft, 'title' | 'body'> & Partial<TemplateDraft>;

function createDraft(fields: DraftFields): TemplateDraft {
  return {
    blanks: getTokenKeys(fields.body).map(key => ({
      key,
      label: key,
      type: 'text',
      source: 'none',
      required: true,
    })),
    shareTypes: [],
    isAction: fields.desktopAction !== undefined,
    ...fields,
  };
}

/** Simulates the user of the `pair` command. It acts on the latest link. */
function createPairingControls(getControl: () => Daemon['control']) {
  let secret = '';
  let isAutoApproved = false;
  const approvePairing = () => getControl().approvePairingOffer({secret});

  return {
    async onPairingRequest(requestSecret: string) {
      if (isAutoApproved && requestSecret === secret) {
        await approvePairing();
      }
    },
    async createPairingLink({autoApprove = false} = {}) {
      const offer = await getControl().createPairingOffer({});
      secret = offer.secret;
      isAutoApproved = autoApprove;
      return offer.link;
    },
    async getPendingPhoneName() {
      const {status, phone} = await getControl().getPairingOffer({secret});
      return status === 'pending' && phone ? phone.name : null;
    },
    approvePairing,
    refusePairing: () => getControl().closePairingOffer({secret}),
    expirePairingLink: () => getControl().closePairingOffer({secret}),
  };
}

function createTemplateControls(getControl: () => Daemon['control']) {
  const listTemplates = () => getControl().listTemplates({});
  const findTemplateId = async (title: string) =>
    (await listTemplates()).find(template => template.title === title)?.id;

  return {
    listTemplates,
    /** Replaces the template that has `fields.title`, or creates it. */
    async saveTemplate(fields: DraftFields) {
      const templateId = await findTemplateId(fields.title);
      return getControl().saveTemplate({draft: createDraft(fields), templateId});
    },
  };
}

/** Starts the real daemon on loopback over sample data. It records its effects on the desktop. */
export async function startDevDesktop({
  dataDirectory,
  backendUrl,
  hasSampleData = true,
}: DevDesktopOptions) {
  const sampleDirectory = path.resolve(dataDirectory, 'home');
  const sources = hasSampleData ? await writeSampleData(sampleDirectory, Date.now()) : {};
  // Without a notes source, the default is a file in the home directory.
  const notePath = path.join(sampleDirectory, 'Notes', 'Keychime.md');
  const effects: DevDesktopEffect[] = [];
  const {onPairingRequest, ...pairingControls} = createPairingControls(getControl);

  function startOnPort(port: number): Promise<Daemon> {
    const network = {host: HOST, port, advertise: false};
    const recordPath = (type: 'open' | 'reveal') => async (filePath: string) => {
      effects.push({type, detail: path.basename(filePath)});
    };
    return startDaemon({
      dataDirectory: path.resolve(dataDirectory, 'daemon'),
      config: configSchema.parse({name: 'Studio iMac', sources, notePath, network, backendUrl}),
      effects: {
        openPath: recordPath('open'),
        revealPath: recordPath('reveal'),
        // onActionRun records the copied text.
        writeClipboard: async () => {},
      },
      getNow: Date.now,
      logMessage: message => console.log(`[desktop] ${message}`),
      onActionRun: (actionName, detail) => effects.push({type: 'action', actionName, detail}),
      onPairingRequest,
    });
  }

  function getControl(): Daemon['control'] {
    if (!daemon) {
      throw new Error('The dev desktop is stopped');
    }
    return daemon.control;
  }

  async function stopDaemon(): Promise<void> {
    await daemon?.close();
    daemon = undefined;
  }

  let daemon: Daemon | undefined = await startOnPort(0);
  const {desktopId, port} = daemon;
  await daemon.waitUntilIndexed().catch(async error => {
    await stopDaemon();
    throw error;
  });

  return {
    desktopId,
    host: HOST,
    port,
    url: `http://${HOST}:${port}`,
    ...pairingControls,
    ...createTemplateControls(getControl),
    getStatus: () => getControl().getStatus({}),
    activateLicence: (licenceKey: string) => getControl().activateLicence({licenceKey}),
    listPhones: () => getControl().listPhones({}),
    /** Without `name`, removes every phone. */
    async removePhone(name?: string) {
      const phones = await getControl().listPhones({});
      for (const phone of phones.filter(candidate => !name || candidate.name === name)) {
        await getControl().removePhone({phoneId: phone.id});
      }
    },
    listEffects: () => [...effects],
    deliverPass: (kind: 'boardingPass' | 'eventTicket' = 'boardingPass') =>
      deliverPassMail(sampleDirectory, {kind, now: Date.now()}),
    addDocument: (fileName: string, byteCount: number) =>
      writeFile(
        path.join(sampleDirectory, 'Documents', path.basename(fileName)),
        new Uint8Array(byteCount),
      ),
    isRunning: () => daemon !== undefined,
    stop: stopDaemon,
    /** Restarts a stopped daemon with the same port and state. */
    async start() {
      daemon ??= await startOnPort(port);
      await daemon.waitUntilIndexed();
    },
    close: stopDaemon,
  };
}
