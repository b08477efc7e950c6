import { callTool } from '@dev/sites/model/reply-step';
import { waitUntil } from '@dev/testing/generation/test-app';
import { PROTOCOLS, setUpConnectedSite } from '@dev/testing/sites/contract-fixture';
import { catchFailure, type RecordedReply } from '@dev/testing/sites/record-reply';

import type { ToolDecision } from './site-client';

const PUBLISH_ARGS = { ID: 214, fields: { post_status: 'publish' } };
const PUBLISH_CALL = callTool('wp_update_post', PUBLISH_ARGS);
const APPROVAL: ToolDecision = { isApproved: true, jobId: 'job-1' };

describe.each(PROTOCOLS)('tool calls over %s', (protocol) => {
  const fixture = setUpConnectedSite(protocol);
  const getPostStatus = () => fixture.site.content.findPost(214)?.status;

  async function publishWithApproval(): Promise<RecordedReply> {
    fixture.site.model.queueReply(PUBLISH_CALL);
    const reply = fixture.startReply({ decide: () => APPROVAL });
    await reply.ending;
    return reply;
  }

  async function startUndecidedReply(): Promise<RecordedReply & { approve(): void }> {
    let approve!: () => void;
    const decision = new Promise<ToolDecision>((resolve) => (approve = () => resolve(APPROVAL)));
    fixture.site.model.queueReply(PUBLISH_CALL);
    const reply = fixture.startReply({ decide: () => decision });
    await waitUntil(() => reply.approvalRequests.length === 1);
    return Object.assign(reply, { approve });
  }

  test('the model is offered no tools while they are off', async () => {
    await fixture.startReply({ toolsEnabled: false }).ending;

    expect(fixture.site.model.prompts[0]?.toolNames).toEqual([]);
  });

  test('a read runs without approval', async () => {
    fixture.site.model.queueReply(callTool('wp_get_post', { ID: 214 }));
    const reply = fixture.startReply();

    await reply.ending;

    expect(reply.approvalRequests).toEqual([]);
    expect(reply.outcomes).toMatchObject([{ status: 'done' }]);
  });

  test('a change shows its exact arguments and waits for the decision', async () => {
    const reply = await startUndecidedReply();

    expect(reply.approvalRequests).toEqual([
      { callId: expect.any(String), tool: 'wp_update_post', args: PUBLISH_ARGS, mutating: true },
    ]);
    expect(getPostStatus()).toBe('draft');

    reply.approve();
    await reply.ending;
    expect(getPostStatus()).toBe('publish');
  });

  test('an approved change runs once, under its job id', async () => {
    const reply = await publishWithApproval();

    expect(fixture.site.content.changes).toMatchObject([{ jobId: 'job-1', postId: 214 }]);
    expect(reply.outcomes).toMatchObject([{ status: 'done' }]);
  });

  test('a rejected change does not run, and the model acknowledges it', async () => {
    fixture.site.model.queueReply(PUBLISH_CALL);
    const reply = fixture.startReply();

    await reply.ending;

    expect(getPostStatus()).toBe('draft');
    expect(reply.text).toContain('You rejected that change');
  });

  test('each change in a turn gets its own decision', async () => {
    fixture.site.model.queueReply(
      callTool('wp_create_post', { post_title: 'Rejected' }),
      callTool('wp_create_post', { post_title: 'Approved' }),
    );

    await fixture.startReply({
      decide: ({ args }) => (args.post_title === 'Approved' ? APPROVAL : { isApproved: false }),
    }).ending;

    expect(fixture.site.content.changes.map(({ title }) => title)).toEqual(['Approved']);
  });

  test('a change that the site cannot make is reported as failed', async () => {
    fixture.site.model.queueReply(callTool('wp_update_post', { ...PUBLISH_ARGS, ID: 9999 }));
    const reply = fixture.startReply({ decide: () => APPROVAL });

    await reply.ending;

    expect(reply.outcomes).toMatchObject([{ status: 'failed', undoRef: null }]);
  });

  test('an approval after a stop is not sent', async () => {
    const reply = await startUndecidedReply();

    reply.stop();
    reply.approve();
    await reply.ending;

    expect((await fixture.client.fetchPost(214))?.status).toBe('draft');
  });

  test('a change whose result is lost runs once, and its job can be looked up', async () => {
    fixture.site.faults.dropsAfterToolRun = true;

    await publishWithApproval();

    expect(fixture.site.content.changes).toHaveLength(1);
    expect(await fixture.client.findToolOutcome('job-1')).toMatchObject({ status: 'done' });
  });

  test('findToolOutcome returns null for a job that the site never ran', async () => {
    expect(await fixture.client.findToolOutcome('job-2')).toBeNull();
  });

  test('undoChange restores the post', async () => {
    const { outcomes } = await publishWithApproval();

    await fixture.client.undoChange(outcomes[0]!.undoRef!);

    expect(getPostStatus()).toBe('draft');
  });

  test('undoChange explains a refusal when the post was edited since', async () => {
    const { outcomes } = await publishWithApproval();
    fixture.site.content.updatePost(214, { title: 'Newer work' });

    const failure = await catchFailure(fixture.client.undoChange(outcomes[0]!.undoRef!));

    expect(failure?.detail).toMatch(/would erase .*newer work/);
  });
});
