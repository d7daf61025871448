import {networkInterfaces} from 'node:os';
import {formatDesktopAddress, isLocalAddress} from '@keychime/protocol';

export const ALL_INTERFACES = '0.0.0.0';

/** Keeps the pairing QR code small enough for a terminal. */
const MAX_ADDRESSES = 6;

/** Container and virtual machine bridges, which a phone cannot reach. */
const VIRTUAL_INTERFACE_NAME = /^(docker|br-|veth|virbr|vmnet|vboxnet)/i;

function listInterfaceHosts(): string[] {
  const getRank = (name: string) => Number(VIRTUAL_INTERFACE_NAME.test(name));
  return Object.entries(networkInterfaces())
    .sort(([leftName], [rightName]) => getRank(leftName) - getRank(rightName))
    .flatMap(([, entries = []]) => entries)
    .filter(entry => entry.family === 'IPv4' && !entry.internal)
    .map(entry => entry.address);
}

/** Returns the current `host:port` pairs of a server that listens on `listenHost`. */
export function getListenAddresses(listenHost: string, port: number): string[] {
  return (listenHost === ALL_INTERFACES ? listInterfaceHosts() : [listenHost])
    .map(host => formatDesktopAddress(host, port))
    .filter(isLocalAddress)
    .slice(0, MAX_ADDRESSES);
}
