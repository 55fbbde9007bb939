import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { version } from './package.json';
import { DATA_EXTRACTION_RULES } from './plugins/withLocalOnlyStorage';

let config;
let android;
let ios;

const readCommandJson = (...args) => {
  const output = execFileSync('npx', [...args, '--json'], {
    cwd: __dirname,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output.toString());
};

const listLinkedModules = platform =>
  readCommandJson('expo-modules-autolinking', 'resolve', '--platform', platform).modules.map(
    ({ packageName }) => packageName
  );

beforeAll(() => {
  config = readCommandJson('expo', 'config', '--type', 'introspect');
  ({ android, ios } = config._internal.modResults);
}, 120_000);

const getApplication = () => android.manifest.manifest.application[0];

const getPermissions = ({ isRemoved }) =>
  android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();

describe('both platforms', () => {
  it('take the version from package.json', () => {
    expect(config.version).toBe(version);
  });

  it('use images that exist', () => {
    const imagePaths = JSON.stringify([config.icon, config.android, config.plugins]).match(
      /[^"]+\.png/g
    );

    expect(imagePaths.filter(imagePath => !existsSync(path.join(__dirname, imagePath)))).toEqual(
      []
    );
  });

  it('start in portrait', () => {
    expect(getApplication().activity[0].$['android:screenOrientation']).toBe('portrait');
    expect(ios.infoPlist.EXDefaultScreenOrientationMask).toBe('UIInterfaceOrientationMaskPortrait');
  });
});

describe('Android', () => {
  it('disables backup', () => {
    expect(getApplication().$['android:allowBackup']).toBe('false');
  });

  it('references the data extraction rules', () => {
    expect(getApplication().$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes databases and files from %s', section => {
    const rules = DATA_EXTRACTION_RULES.split(section)[1];

    expect(rules).toContain('<exclude domain="database" path="." />');
    expect(rules).toContain('<exclude domain="file" path="." />');
  });

  it('raises the size limit of AsyncStorage', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });

  it('declares the background playback service', () => {
    expect(getApplication().service[0].$['android:foregroundServiceType']).toBe('mediaPlayback');
  });

  it('requests exact alarms and no photo-reading, microphone or location permission', () => {
    expect(getPermissions({ isRemoved: false })).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'READ_CALENDAR',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_CALENDAR',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each(['READ_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES', 'READ_MEDIA_VISUAL_USER_SELECTED'])(
    "removes %s, which a library's manifest declares",
    permission => {
      expect(getPermissions({ isRemoved: true })).toContain(permission);
    }
  );

  it('links the module that reports disconnected headphones', () => {
    expect(listLinkedModules('android')).toContain('audio-output');
  });

  it('disables over-the-air updates', () => {
    expect(getApplication()['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });
});

describe('iOS', () => {
  it('plays audio in the background', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  it('has its own usage text for each permission in use, and no other', () => {
    const usageTexts = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription')
    );

    expect(Object.fromEntries(usageTexts)).toEqual({
      NSCalendarsFullAccessUsageDescription: expect.stringMatching(/^Waymark .*calendar/),
      NSCalendarsUsageDescription: expect.stringMatching(/^Waymark .*calendar/),
      NSFaceIDUsageDescription: expect.stringMatching(/^Waymark .*Face ID/),
      NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Waymark .*photos/),
    });
  });

  it('links the module that excludes downloads from backups', () => {
    expect(listLinkedModules('apple')).toContain('backup-exclusion');
  });

  it('has no push entitlement', () => {
    expect(ios.entitlements).not.toHaveProperty('aps-environment');
  });

  it('follows the system appearance', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});
