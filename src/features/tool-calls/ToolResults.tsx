import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import type { Scope } from '@/domain/scope';
import type { ToolCall } from '@/domain/tool-call';
import { findDatedSeries } from '@/domain/tools/dated-series';
import { selectResultPosts } from '@/domain/tools/post-results';
import { useSite } from '@/runtime/site-hooks';
import { spacing } from '@/theme/tokens';

import { PostCard } from './PostCard';
import { SeriesChart } from './SeriesChart';
import { UndoChange } from './UndoChange';

interface ToolResultsProps {
  calls: ToolCall[];
  scope: Scope;
}

/** What a reply's calls produced: charts, post cards and a way to undo each change. */
export const ToolResults = memo(function ToolResults({
  calls,
  scope,
}: ToolResultsProps): ReactNode {
  const site = useSite(scope);
  const doneCalls = calls.filter((call) => call.status === 'done');
  const posts = selectResultPosts(calls);
  const charts = doneCalls.flatMap((call) => {
    const series = findDatedSeries(call.result);
    return series ? [<SeriesChart key={call.id} series={series} />] : [];
  });
  const isOnlyChange = doneCalls.filter((call) => call.mutating).length === 1;
  const undoButtons = doneCalls.flatMap((call) =>
    call.undoRef === null || call.isUndone
      ? []
      : [
          <UndoChange
            call={call}
            isOnlyChange={isOnlyChange}
            key={call.id}
            scope={scope}
            undoRef={call.undoRef}
          />,
        ],
  );

  if (!site || charts.length + posts.length + undoButtons.length === 0) return null;
  return (
    <View style={styles.results}>
      {charts}
      {posts.length > 0 && (
        <Card>
          {posts.map((post) => (
            <PostCard baseUrl={site.baseUrl} key={post.id} post={post} />
          ))}
        </Card>
      )}
      {undoButtons.length > 0 && <View>{undoButtons}</View>}
    </View>
  );
});

const styles = StyleSheet.create({ results: { gap: spacing.sm } });
