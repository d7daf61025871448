import {BackendError, formatPairingLink, type DesktopStatus} from '@keychime/protocol';
import type {BackendConnection} from '../backend';
import {getErrorMessage, UserError} from '../errors';
import {computeHash} from '../lib/computeHash';
import type {SearchService} from '../search';
import type {DesktopState} from '../state/openState';
import type {Phone} from '../state/stateSchemas';
import type {DaemonControl} from './controlCommands';

type ControlDependencies = {
  desktopId: string;
  state: DesktopState;
  search: SearchService;
  backend: BackendConnection | undefined;
  getStatus(): DesktopStatus;
};

/** Hexadecimal, because a base64url key can start with a hyphen and read as an option. */
function getPhoneId({publicKey}: Phone): string {
  return computeHash(publicKey);
}

function describeActivationFailure(error: unknown): string {
  return error instanceof BackendError && ['invalidLicence', 'invalidRequest'].includes(error.code)
    ? 'This licence key is not valid for this desktop, or has expired.'
    : `The server could not check the licence key (${getErrorMessage(error)}). Try again later.`;
}

export function createDaemonControl(dependencies: ControlDependencies): DaemonControl {
  const {desktopId, state, search, backend, getStatus} = dependencies;
  const {identity, phones, pairingOffers, templates} = state;

  return {
    getStatus: async () => ({
      ...getStatus(),
      desktopId,
      itemCount: search.getStatus().itemCount,
      skippedFiles: search.getSkippedFiles(),
      phoneCount: phones.listPairedPhones().length,
      templateCount: templates.listLiveTemplates().length,
      backend: backend?.getStatus() ?? null,
    }),

    async createPairingOffer() {
      const {name, addresses} = getStatus();
      if (addresses.length === 0) {
        throw new UserError('Connect this computer to the same local network as the phone.');
      }
      const {secret} = pairingOffers.createOffer();
      const link = formatPairingLink({
        desktopId,
        desktopName: name,
        desktopPublicKey: identity.keyPair.publicKey,
        addresses,
        secret,
      });
      return {secret, link};
    },
    getPairingOffer: async ({secret}) => pairingOffers.getOffer(secret),
    approvePairingOffer: async ({secret}) => pairingOffers.approveOffer(secret),
    closePairingOffer: async ({secret}) => pairingOffers.closeOffer(secret),

    listPhones: async () =>
      phones.listPairedPhones().map(phone => {
        const {name, pairedAt, lastSeenAt} = phone;
        return {id: getPhoneId(phone), name, pairedAt, lastSeenAt};
      }),
    async removePhone({phoneId}) {
      const phone = phones.listPairedPhones().find(candidate => getPhoneId(candidate) === phoneId);
      if (!phone) {
        throw new UserError('This phone is not paired.');
      }
      phones.removePhone(phone.publicKey);
    },

    listTemplates: async () =>
      templates.listLiveTemplates().sort((left, right) => left.title.localeCompare(right.title)),
    listTemplateVersions: async ({templateId}) => templates.history.listVersions(templateId),
    restoreTemplateVersion: async ({version}) => templates.restoreVersion(version),
    saveTemplate: async ({draft, templateId}) => templates.saveTemplate(draft, templateId),
    importTemplates: async ({entries}) => templates.importTemplates(entries),
    deleteTemplate: async ({templateId}) => templates.deleteTemplate(templateId),

    async activateLicence({licenceKey}) {
      if (!backend) {
        throw new UserError('The paid tier is unavailable: the configuration has no backendUrl.');
      }
      const status = await backend.activateLicence(licenceKey).catch(error => {
        throw new UserError(describeActivationFailure(error));
      });
      state.saveLicenceKey(licenceKey);
      return status;
    },
  };
}
