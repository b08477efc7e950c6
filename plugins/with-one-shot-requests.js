const { cpSync } = require('node:fs');
const path = require('node:path');

const { withDangerousMod, withMainApplication } = require('expo/config-plugins');

const FILE_NAME = 'OneShotClientFactory.kt';
const PACKAGE_DIRECTORY = 'app/src/main/java/app/quoin/network';
const ANCHOR = 'super.onCreate()';
const REGISTRATION =
  'com.facebook.react.modules.network.OkHttpClientProvider' +
  '.setOkHttpClientFactory(app.quoin.network.OneShotClientFactory())';

function withFactorySource(config) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const destination = path.join(platformProjectRoot, PACKAGE_DIRECTORY, FILE_NAME);
      cpSync(path.join(__dirname, FILE_NAME), destination);
      return modConfig;
    },
  ]);
}

/**
 * OkHttp resends a POST when a reused connection drops before the response, which would run an
 * approved tool call twice. expo/fetch takes its client from React Native's factory.
 */
module.exports = function withOneShotRequests(config) {
  return withMainApplication(withFactorySource(config), (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(REGISTRATION)) return modConfig;
    if (!contents.includes(ANCHOR)) throw new Error(`MainApplication has no "${ANCHOR}"`);
    modConfig.modResults.contents = contents.replace(ANCHOR, `${ANCHOR}\n    ${REGISTRATION}`);
    return modConfig;
  });
};
