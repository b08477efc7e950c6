import type { ToolInvocation } from '@/domain/tool-call';
import {
  connectClient,
  createTransport,
  DRAFT_ID,
  listToolCalls,
  parseCode,
  startSiteForEachTest,
} from '@dev/sites/ai-engine/test-harness';

import { pairDevice } from './pair-device';
import { runApprovedCall } from './run-approved-call';

const PUBLISH = { tool: 'wp_update_post', args: { ID: DRAFT_ID, post_status: 'publish' } };
const DELETE = { tool: 'wp_delete_post', args: { ID: DRAFT_ID } };

const fixture = startSiteForEachTest();

async function runCall(invocation: ToolInvocation, transport = createTransport()) {
  const { credentials } = await pairDevice(parseCode(fixture.site.code), createTransport());
  const call = { ...invocation, jobId: 'job' };
  return runApprovedCall({ credentials, transport }, call, new AbortController().signal);
}

function getDraftStatus(): string | undefined {
  return fixture.site.content.findPost(DRAFT_ID)?.status;
}

function addConfirmation(invocation: ToolInvocation): void {
  fixture.site.confirmations.push({
    ...invocation,
    key: 'other',
    username: 'owner',
    isApproved: false,
  });
}

describe('the site’s delete confirmation', () => {
  test('is answered, and the delete runs', async () => {
    const { outcome } = await runCall(DELETE);

    expect(outcome).toMatchObject({ status: 'done', undoRef: '1' });
    expect(getDraftStatus()).toBe('trash');
  });

  test('is not answered for another pending delete', async () => {
    addConfirmation({ tool: 'wp_delete_post', args: { ID: 198 } });

    await runCall(DELETE);

    expect(fixture.site.confirmations).toMatchObject([{ key: 'other', isApproved: false }]);
  });

  test('is not answered when two entries match', async () => {
    addConfirmation(DELETE);

    const { outcome } = await runCall(DELETE);

    expect(outcome.status).toBe('failed');
    expect(fixture.site.confirmations.map(({ isApproved }) => isApproved)).toEqual([false, false]);
  });

  test('is matched when the site truncates long arguments', async () => {
    const fields = { post_content: 'Crème brûlée /\u2028'.repeat(100), post_status: 'trash' };

    await runCall({ tool: 'wp_update_post', args: { ID: DRAFT_ID, meta_input: [], fields } });

    expect(getDraftStatus()).toBe('trash');
  });

  test('is not answered when two entries differ only after the truncation', async () => {
    const fields = { post_content: 'x'.repeat(700), post_status: 'trash' };
    addConfirmation({ tool: 'wp_update_post', args: { fields, ID: 198 } });

    const { outcome } = await runCall({ tool: 'wp_update_post', args: { fields, ID: DRAFT_ID } });

    expect(outcome.status).toBe('failed');
    expect(fixture.site.content.changes).toEqual([]);
  });
});

describe('a refusal', () => {
  test.each([
    ['isDraftsOnly', 'drafts only'],
    ['isReadOnly', 'Access denied'],
  ] as const)('under %s is reported in the site’s words', async (setting, expectedText) => {
    fixture.site.settings[setting] = true;

    expect(await runCall(PUBLISH)).toEqual({
      outcome: expect.objectContaining({
        status: 'failed',
        result: expect.stringContaining(expectedText),
      }),
    });
  });

  test('by a firewall is a failure, not an unknown outcome', async () => {
    fixture.site.host.firewallPattern = /jobId/;

    const { outcome, error } = await runCall(PUBLISH);

    expect(outcome.status).toBe('failed');
    expect(error?.failure.title).toBe('A firewall blocked the request');
  });
});

describe('a lost response', () => {
  test('is replaced by the journal entry, without a second request', async () => {
    fixture.site.faults.dropsAfterToolRun = true;

    expect(await runCall(PUBLISH)).toEqual({
      outcome: { status: 'done', result: { post_id: DRAFT_ID }, isPartial: false, undoRef: '1' },
    });
    expect(listToolCalls(fixture.site)).toHaveLength(1);
  });

  test('is unknown after a gateway timeout with no journal entry', async () => {
    fixture.site.host.errorPage = { pattern: /mcp\/v1\/http/, status: 504 };

    expect((await runCall(PUBLISH)).outcome.status).toBe('unknown');
    expect(listToolCalls(fixture.site)).toHaveLength(1);
  });

  test('is unknown when the journal cannot be read', async () => {
    fixture.site.faults.dropsAfterToolRun = true;
    fixture.site.host.errorPage = { pattern: /mcp\/changes/, status: 503 };

    expect((await runCall(PUBLISH)).outcome.status).toBe('unknown');
  });
});

test('a tool that crashed has an unknown outcome', async () => {
  const text = 'The tool "wp_update_post" crashed on this site (out of memory).';
  const transport = createTransport(async () =>
    Response.json({ result: { content: [{ text }], isError: true } }),
  );

  expect((await runCall(PUBLISH, transport)).outcome.status).toBe('unknown');
});

test('a finished call stays done when its undoRef cannot be read', async () => {
  fixture.site.host.errorPage = { pattern: /mcp\/changes/, status: 503 };

  expect((await runCall(PUBLISH)).outcome).toMatchObject({ status: 'done', undoRef: null });
});

describe('undo', () => {
  test('is not offered for a permanent delete', async () => {
    const { outcome } = await runCall({ ...DELETE, args: { ID: DRAFT_ID, force: true } });

    expect(outcome).toMatchObject({ status: 'done', undoRef: null });
  });

  test('resolves for a change that is already undone', async () => {
    const { outcome } = await runCall(PUBLISH);
    const client = await connectClient(fixture.site);
    await client.undoChange(outcome.undoRef!);

    await client.undoChange(outcome.undoRef!);

    expect(getDraftStatus()).toBe('draft');
  });

  test('explains that the site no longer has the change', async () => {
    const client = await connectClient(fixture.site);

    await expect(client.undoChange('99')).rejects.toMatchObject({
      failure: { kind: 'refused', detail: expect.stringContaining('30 days') },
    });
  });
});
