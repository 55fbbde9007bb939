import { once } from 'node:events';
import type { Server, Socket } from 'node:net';
import { constants } from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export interface Service {
  stop: () => Promise<void>;
  /** Resolves with an exit code when the service's process ends. */
  finished?: Promise<number>;
}

export interface ServiceRunner {
  /** Aborted by SIGINT, SIGTERM or SIGHUP. */
  signal: AbortSignal;
  addService: (service: Service) => void;
}

export const listenAsService = async (
  server: Server,
  host: string,
  port: number
): Promise<Service> => {
  const sockets = new Set<Socket>();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, host), 'listening');
  return {
    stop: async () => {
      sockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
    },
  };
};

/**
 * Runs `startServices`, waits for a signal or for one service to finish, stops all of them in
 * reverse order and exits with the code of whichever came first.
 */
export const runServices = async (
  startServices: (runner: ServiceRunner) => Promise<void>
): Promise<void> => {
  const controller = new AbortController();
  const { signal } = controller;
  const interrupted = new Promise<number>(resolve => {
    for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
      process.on(signalName, () => {
        resolve(128 + constants.signals[signalName]);
        controller.abort();
      });
    }
  });

  const services: Service[] = [];
  const addService = (service: Service): void => {
    services.unshift(service);
    signal.throwIfAborted();
  };

  let exitCode = 1;
  try {
    await startServices({ signal, addService });
    exitCode = await Promise.race([
      interrupted,
      ...services.flatMap(({ finished }) => finished ?? []),
    ]);
  } catch (error) {
    if (signal.aborted) exitCode = await interrupted;
    else console.error(error instanceof Error ? error.message : error);
  }
  for (const service of services) await service.stop();
  process.exit(exitCode);
};
