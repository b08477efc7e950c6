const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/**
 * Writes the resource `xml/<resourceName>` for each Gradle source set in `xmlBySourceSet`, and sets
 * `attribute` of the manifest's application element to it.
 */
function withApplicationXml(config, { attribute, resourceName, xmlBySourceSet }) {
  const configWithFiles = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      for (const [sourceSet, xml] of Object.entries(xmlBySourceSet)) {
        const { platformProjectRoot } = modConfig.modRequest;
        const directory = path.join(platformProjectRoot, 'app/src', sourceSet, 'res/xml');
        await mkdir(directory, { recursive: true });
        await writeFile(path.join(directory, `${resourceName}.xml`), xml);
      }
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithFiles, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$[attribute] = `@xml/${resourceName}`;
    return modConfig;
  });
}

module.exports = { withApplicationXml };
