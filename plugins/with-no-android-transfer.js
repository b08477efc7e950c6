const { withApplicationXml } = require('./application-xml');

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const EXCLUSIONS = STORAGE_DOMAINS.map(
  (domain) => `    <exclude domain="${domain}" path="." />`,
).join('\n');

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup="false"` no longer stops a transfer to another device. */
module.exports = function withNoAndroidTransfer(config) {
  return withApplicationXml(config, {
    attribute: 'android:dataExtractionRules',
    resourceName: 'data_extraction_rules',
    xmlBySourceSet: { main: RULES },
  });
};
