import { createFakeDevice } from '../dev/fakes/createFakeDevice';
import { createAccountContext } from '../src/services/account/createAccountContext';
import { createCatalog } from '../src/services/catalog/createCatalog';
import { createProgressSync } from '../src/services/progress/createProgressSync';
import { buildSchool, TEST_USER } from './builders';
import { createFakeContent } from './createFakeContent';
import { createMemoryStorage } from './createMemoryStorage';

/**
 * A phone that runs the app's own storage, catalog and sync code. Each request, response and
 * listener delivery takes `getLatencyMs`, and an outage can lose a response after its commit.
 */
export const createSimulatedPhone = ({ server, clockOffsetMs, getLatencyMs }) => {
  const device = createFakeDevice(createMemoryStorage());
  const connection = server.connect(device.network);
  const waitForTransit = () => new Promise(resolve => setTimeout(resolve, getLatencyMs()));

  const progress = {
    updateRow: async (...parameters) => {
      await waitForTransit();
      const result = await connection.updateRow(...parameters);
      await waitForTransit();
      if (device.network.connectionType === 'none') throw new Error('The response was lost');
      return result;
    },
    subscribe: (uid, observer) => {
      let deliveries = Promise.resolve();
      let isSubscribed = true;
      const unsubscribe = connection.subscribe(uid, {
        onData: rows => {
          deliveries = deliveries
            .then(waitForTransit)
            .then(() => isSubscribed && observer.onData(rows));
        },
      });
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
  };
  const content = createFakeContent(device.network, buildSchool());
  let context;
  let progressSync;

  return {
    network: device.network,
    getRow: lessonId => context.stores.progress.get(lessonId),
    stop: () => context.lifecycle.dispose(),

    /** Kills the running app, if any, and starts it from its storage. */
    launch: async () => {
      context?.lifecycle.dispose();
      context = createAccountContext({ ...device, content, progress }, TEST_USER);
      const catalog = createCatalog(context);
      await Promise.all([context.stores.progress.load(), catalog.courses.load()]);
      progressSync = createProgressSync(context, catalog);
      context.lifecycle.start();
    },

    /** Runs `action` on the sync service with this phone's clock. */
    runOnOwnClock: action => {
      const trueTime = Date.now();
      jest.setSystemTime(trueTime + clockOffsetMs);
      action(progressSync);
      jest.setSystemTime(trueTime);
    },
  };
};
