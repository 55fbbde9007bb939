import { connect, createServer, type Server } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';
import { LOOPBACK_HOST } from '../environment';

/** Expo's own variable selects the address on a machine with several networks. */
export const getLanAddress = (): string => {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find(entry => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) {
    throw new Error('--device needs a local network, but no interface has an IPv4 address.');
  }
  return address;
};

/** Forwards connections to `port` on loopback, so firebase.json serves both modes unchanged. */
export const createLoopbackProxy = (port: number): Server =>
  createServer({ allowHalfOpen: true }, client => {
    const upstream = connect({ host: LOOPBACK_HOST, port, allowHalfOpen: true });
    pipeline(client, upstream, client, error => {
      // Players abort range requests on every seek, so an error only ends this connection.
      if (error) upstream.destroy();
    });
  });
