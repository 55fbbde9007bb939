import { createFakeDevice } from '../dev/fakes/createFakeDevice';
import { buildSchool, TEST_USER } from './builders';
import { createFakeAuth } from './createFakeAuth';
import { createFakeContent } from './createFakeContent';
import { createFakeMediaFiles } from './createFakeMediaFiles';
import { createFakePlayer } from './createFakePlayer';
import { createFakeProgressServer } from './createFakeProgressServer';
import { createFakeRankingService } from './createFakeRankingService';
import { createFakeViewCapture } from './createFakeViewCapture';
import { createMemoryStorage } from './createMemoryStorage';

/** Fresh fakes for one phone. `school` and `progressServer` are the server's side. */
export const createTestServices = ({ user = TEST_USER, ...schoolOverrides } = {}) => {
  const device = createFakeDevice(createMemoryStorage());
  const school = buildSchool(schoolOverrides);
  const progressServer = createFakeProgressServer();

  return {
    ...device,
    school,
    progressServer,
    config: {
      version: '1.2.3',
      websiteUrl: 'https://school.example/',
      passwordResetUrl: 'https://school.example/reset',
    },
    auth: createFakeAuth(device.network, user),
    content: createFakeContent(device.network, school),
    progress: progressServer.connect(device.network),
    ranking: createFakeRankingService(device),
    links: { openUrl: jest.fn(async () => {}), openSystemSettings: jest.fn(async () => {}) },
    reloadApp: jest.fn(async () => {}),
    timePicker: { kind: 'dialog', open: jest.fn(async () => undefined), dismiss: jest.fn() },
    setColorScheme: jest.fn(),
    player: createFakePlayer(),
    mediaFiles: createFakeMediaFiles(device),
    viewCapture: createFakeViewCapture(),
  };
};
