import { Card } from '@/components/ui/card';
import type { Failure } from '@/domain/failure';
import type { JsonValue } from '@/domain/json';
import type { RejectionReason, ToolCall } from '@/domain/tool-call';
import { findDatedSeries } from '@/domain/tools/dated-series';
import { suggestTasks } from '@/domain/tools/task-suggestions';
import { PostCard } from '@/features/tool-calls/PostCard';
import { SeriesChart } from '@/features/tool-calls/SeriesChart';
import { ToolCallList } from '@/features/tool-calls/ToolCallList';
import { type OutcomeCheck, ToolDetailsView } from '@/features/tool-calls/ToolDetailsView';
import { ToolSuggestionsView } from '@/features/tool-calls/ToolSuggestionsView';
import { UndoChangeView } from '@/features/tool-calls/UndoChangeView';

import {
  createMutatingCall,
  createReadCall,
  createSiteTool,
} from '../../testing/tool-call-fixtures';
import { HARBOR_BAKERY } from '../site-fixtures';
import { doNothing, type Stories, type Story } from '../story';

const READ_CALL = createReadCall(
  'wp_get_post',
  { ID: 214 },
  {
    result: {
      ID: 214,
      post_title: 'Winter menu',
      post_status: 'draft',
      post_excerpt: 'Rye is back.',
    },
  },
);

const PARTIAL_CALL = createReadCall(
  'wp_get_posts',
  { post_status: 'draft' },
  {
    result:
      '[\n    {\n        "ID": 214,\n        "post_title": "Winter menu",\n        "post_sta...',
    isPartial: true,
  },
);

const REJECTION_REASONS: RejectionReason[] = [
  'user',
  'leftChat',
  'chatClosed',
  'stopped',
  'disconnected',
  'relaunched',
];

const UNDO_REFUSAL: Failure = {
  kind: 'refused',
  title: 'Couldn’t undo this change',
  detail: 'The post was changed again since, so undoing would erase newer work.',
};

const OUTCOME_CHECK: OutcomeCheck = {
  isChecking: false,
  isInconclusive: false,
  failure: null,
  onCheck: doNothing,
  onOpenSite: doNothing,
};

function createPublishCall(overrides: Partial<ToolCall> = {}): ToolCall {
  const args = { ID: 214, fields: { post_status: 'publish' } };
  return createMutatingCall('wp_update_post', args, { subjectTitle: 'Winter menu', ...overrides });
}

const FAILED_CALL = createPublishCall({
  status: 'failed',
  result: 'This site only lets assistants save drafts.',
});
const UNKNOWN_CALL = createPublishCall({ status: 'unknown' });

function createListStory(calls: ToolCall[]): Story {
  return {
    frame: 'content',
    render: () => <ToolCallList calls={calls} scope={HARBOR_BAKERY.id} />,
  };
}

function createDetailsStory(call: ToolCall, outcomeCheck: OutcomeCheck | null = null): Story {
  return {
    frame: 'sheet',
    render: () => (
      <ToolDetailsView call={call} outcomeCheck={outcomeCheck} subjectTitle="Winter menu" />
    ),
  };
}

function createDailyViews(dayCount: number): JsonValue {
  return Array.from({ length: dayCount }, (_, index) => ({
    date: new Date(Date.UTC(2027, 0, 4 + index)).toISOString().slice(0, 10),
    views: [212, 248, 231, 305, 392, 574, 486][index % 7]! + index * 3,
  }));
}

const CHART_RESULTS: JsonValue[] = [
  createDailyViews(7),
  createDailyViews(90),
  { bounce_rate: { '2026-10': 0.52, '2026-11': 0, '2026-12': 0.41 } },
];

export const stories: Stories = {
  rows: createListStory([
    READ_CALL,
    PARTIAL_CALL,
    createReadCall('wp_get_rendered', { ID: 214 }),
    createReadCall('stats_get_traffic', {}, { status: 'running' }),
    createPublishCall({ status: 'done' }),
    createPublishCall({ status: 'done', isUndone: true }),
    createPublishCall({ status: 'approved' }),
    FAILED_CALL,
    UNKNOWN_CALL,
    createPublishCall(),
    createMutatingCall('wp_update_option', { key: 'blogdescription', value: 'Warm bread' }),
  ]),
  'rejected-rows': createListStory(
    REJECTION_REASONS.map((rejectionReason) =>
      createPublishCall({ status: 'rejected', rejectionReason }),
    ),
  ),
  details: createDetailsStory(READ_CALL),
  'details-partial': createDetailsStory(PARTIAL_CALL),
  'details-failed': createDetailsStory(FAILED_CALL),
  'details-rejected': createDetailsStory(
    createPublishCall({ status: 'rejected', rejectionReason: 'leftChat' }),
  ),
  'details-unknown': createDetailsStory(UNKNOWN_CALL, OUTCOME_CHECK),
  'details-no-record': createDetailsStory(UNKNOWN_CALL, { ...OUTCOME_CHECK, isInconclusive: true }),
  'details-check-failed': createDetailsStory(UNKNOWN_CALL, {
    ...OUTCOME_CHECK,
    failure: { kind: 'offline', title: 'You’re offline', detail: 'Connect, then try again.' },
  }),
  charts: {
    frame: 'content',
    render: () =>
      CHART_RESULTS.map((result, index) => (
        <SeriesChart key={index} series={findDatedSeries(result)!} />
      )),
  },
  'posts-and-undo': {
    frame: 'content',
    render: () => (
      <>
        <Card>
          <PostCard
            baseUrl={HARBOR_BAKERY.baseUrl}
            post={{ id: 214, title: 'Our winter menu in Saltwick', status: 'publish' }}
          />
          <PostCard
            baseUrl={HARBOR_BAKERY.baseUrl}
            post={{
              id: 215,
              title:
                'Everything that we bake between the first frost and the first ferry of spring',
              status: 'draft',
            }}
          />
          <PostCard baseUrl={HARBOR_BAKERY.baseUrl} post={{ id: 216, title: null, status: null }} />
        </Card>
        <UndoChangeView
          failure={null}
          isUndoing={false}
          label="Undo this change"
          onPress={doNothing}
        />
        <UndoChangeView
          failure={null}
          isUndoing
          label="Undo: Publish “Winter menu”"
          onPress={doNothing}
        />
        <UndoChangeView
          failure={UNDO_REFUSAL}
          isUndoing={false}
          label="Undo this change"
          onPress={doNothing}
        />
      </>
    ),
  },
  suggestions: {
    frame: 'content',
    render: () => (
      <ToolSuggestionsView
        onSelect={doNothing}
        suggestions={suggestTasks(
          ['wp_create_post', 'wp_get_rendered', 'stats_get_traffic'].map((name) =>
            createSiteTool(name),
          ),
        )}
      />
    ),
  },
};
