import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = STORAGE_DOMAINS.map(
  domain => `    <exclude domain="${domain}" path="." />`
).join('\n');

export const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const withRulesFile: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async modConfig => {
      const outputDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res/xml'
      );
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(
        path.join(outputDirectory, `${RULES_RESOURCE_NAME}.xml`),
        DATA_EXTRACTION_RULES
      );
      return modConfig;
    },
  ]);

const withRulesReference: ConfigPlugin = config =>
  withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });

/** Since Android 12, `allowBackup: false` stops cloud backup but still permits device transfer. */
const withLocalOnlyStorage: ConfigPlugin = config => withRulesReference(withRulesFile(config));

export default withLocalOnlyStorage;
