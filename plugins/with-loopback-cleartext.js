const { withApplicationXml } = require('./application-xml');

const RELEASE_POLICY = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">localhost</domain>
    <domain includeSubdomains="false">127.0.0.1</domain>
    <domain includeSubdomains="false">::1</domain>
  </domain-config>
</network-security-config>
`;

/** A debug build loads its JavaScript from Metro, over plain HTTP on the local network. */
const DEBUG_POLICY = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
</network-security-config>
`;

/** Lets an Android release build use plain HTTP with loopback hosts only. */
module.exports = function withLoopbackCleartext(config) {
  return withApplicationXml(config, {
    attribute: 'android:networkSecurityConfig',
    resourceName: 'network_security_config',
    xmlBySourceSet: { main: RELEASE_POLICY, debug: DEBUG_POLICY, debugOptimized: DEBUG_POLICY },
  });
};
