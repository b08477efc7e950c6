import {
  connectClient,
  createTransport,
  parseCode,
  startSiteForEachTest,
} from '@dev/sites/ai-engine/test-harness';

import { connectAiEngineSite } from './ai-engine-protocol';

const fixture = startSiteForEachTest();

function connectWithCode(payload = fixture.site.code, transport = createTransport()) {
  return connectAiEngineSite(parseCode(payload), transport);
}

describe('pairing', () => {
  test('returns the site, its versions and the issued credential', async () => {
    const { site } = fixture;

    expect(await connectWithCode()).toMatchObject({
      siteName: 'Harbor Bakery',
      pluginVersion: '4.0.3',
      cmsVersion: '6.8.3',
      credentials: { apiUrl: `${site.url}/wp-json`, credentialId: site.devices[0]?.uuid },
    });
  });

  test('uses a new device name each time', async () => {
    await connectWithCode();
    await connectWithCode();

    expect(new Set(fixture.site.devices.map(({ name }) => name)).size).toBe(2);
  });

  test('decodes the HTML escapes in the site name', async () => {
    fixture.site.content.name = "Bread & Bob's";

    expect((await connectWithCode()).siteName).toBe("Bread & Bob's");
  });

  test('accepts a user name outside Latin-1', async () => {
    fixture.site.accounts.administrator.username = '管理者';

    expect((await connectWithCode()).credentials.username).toBe('管理者');
  });

  test('reports a code that was already used', async () => {
    const code = fixture.site.createSingleUseCode();
    await connectWithCode(code);

    await expect(connectWithCode(code)).rejects.toThrow('expired or was already used');
  });

  test('reports the Workspace module without consuming the code', async () => {
    const code = fixture.site.createSingleUseCode();
    fixture.site.settings.hasWorkspaceModule = false;

    await expect(connectWithCode(code)).rejects.toThrow('Workspace is turned off');

    fixture.site.settings.hasWorkspaceModule = true;
    await expect(connectWithCode(code)).resolves.toBeDefined();
  });

  test('reports an inactive plugin', async () => {
    fixture.site.settings.isPluginActive = false;

    await expect(connectWithCode()).rejects.toThrow('Plugin missing or older than required');
  });

  test('reports the rate limit', async () => {
    fixture.site.host.errorPage = { pattern: /workspace\/pair/, status: 429 };

    await expect(connectWithCode()).rejects.toThrow('Too many requests');
  });

  test('ignores a REST root on another origin', async () => {
    const { url } = fixture.site;
    const transport = createTransport(async (input, init) => {
      const response = await fetch(input, init);
      if (!String(input).endsWith('/pair')) return response;
      const body = (await response.text()).replace(
        `${url}/wp-json`,
        'http://internal.test/wp-json',
      );
      return new Response(body);
    });

    const { credentials } = await connectWithCode(fixture.site.code, transport);

    expect(credentials.apiUrl).toBe(`${url}/?rest_route=`);
  });
});

describe('the WordPress version', () => {
  test('5.9 is refused and the new password revoked', async () => {
    const { site } = fixture;

    await expect(connectWithCode(site.failingCodes.oldWordPress)).rejects.toMatchObject({
      failure: { detail: expect.stringContaining('WordPress 5.9') },
    });
    expect(site.devices).toEqual([]);
  });

  test('comes from the feed when the MCP module is off', async () => {
    fixture.site.settings.hasMcpModule = false;

    expect((await connectWithCode()).cmsVersion).toBe('6.8.3');
  });

  test('is null when the site hides it', async () => {
    Object.assign(fixture.site.settings, { hasMcpModule: false, hidesVersion: true });

    expect((await connectWithCode()).cmsVersion).toBeNull();
  });
});

describe('a refusal after pairing', () => {
  test('asks for a new scan when the password was revoked', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.revokeCredentials();

    await expect(client.fetchCatalog()).rejects.toThrow('credentialRejected');
  });

  test.each([
    ['allowsApplicationPasswords', 'siteSetup: Application Passwords are turned off'],
    ['hasWorkspaceModule', 'siteSetup: Workspace is turned off'],
    ['isPluginActive', 'siteSetup: Plugin missing or older than required'],
  ] as const)('names the setting when %s is false', async (setting, expectedMessage) => {
    const client = await connectClient(fixture.site);
    fixture.site.settings[setting] = false;

    await expect(client.fetchCatalog()).rejects.toThrow(expectedMessage);
  });

  test('names the role when the account was demoted', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.accounts.administrator.isAdministrator = false;

    await expect(client.fetchCatalog()).rejects.toThrow('Account is not an administrator');
  });

  test('does not blame the password when auth-check is unavailable', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.host.stripsAuthorization = true;
    fixture.site.host.errorPage = { pattern: /auth-check/, status: 429 };

    await expect(client.fetchCatalog()).rejects.toThrow('refused: Too many requests');
  });
});

describe('revokeCredential', () => {
  test('leaves other devices paired', async () => {
    const otherClient = await connectClient(fixture.site);
    const client = await connectClient(fixture.site);

    await client.revokeCredential();

    expect(fixture.site.devices).toHaveLength(1);
    await expect(otherClient.fetchCatalog()).resolves.toBeDefined();
  });

  test('resolves for a password that is already revoked', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.revokeCredentials();

    await expect(client.revokeCredential()).resolves.toBeUndefined();
  });

  test('works after the plugin was deactivated', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.settings.isPluginActive = false;

    await client.revokeCredential();

    expect(fixture.site.devices).toEqual([]);
  });

  test('works after the account was demoted', async () => {
    const client = await connectClient(fixture.site);
    fixture.site.accounts.administrator.isAdministrator = false;

    await client.revokeCredential();

    expect(fixture.site.devices).toEqual([]);
  });
});
