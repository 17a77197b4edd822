const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');
const { join } = require('node:path');

const RULES = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const nothing = [{ exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) }];

/** From Android 12, `allowBackup: false` stops cloud backups but not the copy to a new phone. */
module.exports = function withNoDeviceTransfer(config) {
  const withRules = withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } },
      });
      return mod;
    },
  ]);
  return withAndroidManifest(withRules, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
    return mod;
  });
};
