import { createMutatingCall } from '@dev/testing/tool-call-fixtures';

import type { RejectionReason, ToolCall } from '../tool-call';
import { describeAction } from './tool-action';
import { describeCallState } from './tool-call-state';

function describePublishCall(overrides: Partial<ToolCall>) {
  const call = createMutatingCall('wp_update_post', { ID: 7, post_status: 'publish' }, overrides);
  return describeCallState(call, describeAction(call));
}

test.each<[Partial<ToolCall>, string, string]>([
  [{ status: 'awaiting' }, 'Publish post 7', 'Waiting'],
  [{ status: 'approved' }, 'Publishing post 7', 'Running'],
  [{ status: 'done' }, 'Published post 7', 'Approved'],
  [{ status: 'done', isUndone: true }, 'Published post 7', 'Undone'],
  [{ status: 'rejected' }, 'Publish post 7', 'Rejected'],
  [{ status: 'failed' }, 'Publish post 7', 'Failed'],
  [{ status: 'unknown' }, 'Publish post 7', 'Outcome unknown'],
])('a call with %j is titled %s and labelled %s', (overrides, title, statusLabel) => {
  expect(describePublishCall(overrides)).toMatchObject({ title, statusLabel });
});

test.each<[RejectionReason, string]>([
  ['leftChat', 'left the chat'],
  ['chatClosed', 'chat was closed'],
  ['stopped', 'stopped'],
  ['disconnected', 'connection dropped'],
  ['relaunched', 'app closed'],
])('a call rejected for %s says why', (rejectionReason, expected) => {
  expect(describePublishCall({ status: 'rejected', rejectionReason }).note).toContain(expected);
});

test('a failed call quotes the site’s reason', () => {
  expect(describePublishCall({ status: 'failed', result: 'Drafts only.' }).note).toBe(
    'Drafts only.',
  );
});

test('a partial result is noted', () => {
  expect(describePublishCall({ status: 'done', isPartial: true }).note).toContain('only part');
});

test('a change that ran without an approval is not labelled as approved', () => {
  expect(describePublishCall({ status: 'done', jobId: null })).toMatchObject({
    title: 'Published post 7',
    statusLabel: 'Not approved',
  });
});
