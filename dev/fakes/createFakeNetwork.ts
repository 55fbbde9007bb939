import type { ConnectionType, NetworkMonitor } from '../../src/types/device';
import { createEmitter } from '../../src/utils/createEmitter';

export interface FakeNetwork extends NetworkMonitor {
  connectionType: ConnectionType;
  setConnectionType(connectionType: ConnectionType): void;
}

export const createFakeNetwork = (): FakeNetwork => {
  const changes = createEmitter<ConnectionType>();
  const network: FakeNetwork = {
    connectionType: 'wifi',
    getConnectionType: async () => network.connectionType,
    subscribe: changes.subscribe,
    setConnectionType: connectionType => {
      network.connectionType = connectionType;
      changes.emit(connectionType);
    },
  };
  return network;
};
