import Blocks from 'lucide-react-native/icons/blocks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FailureCard } from '@/components/ui/failure-card';
import { IconButton } from '@/components/ui/icon-button';
import { LoadingState } from '@/components/ui/loading-state';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { LargeTitle } from '@/components/ui/screen-header';
import type { StoredCatalog } from '@/db/site-catalog';
import type { Failure } from '@/domain/failure';
import { useTheme } from '@/theme/theme';

import { ExtensionSections } from './ExtensionSections';
import { SiteToolSection } from './SiteToolSection';

export interface ExtensionsViewProps {
  siteLabel: string;
  /** Undefined while loading. */
  catalog: Pick<StoredCatalog, 'extensions' | 'tools'> | undefined;
  /** Why the latest refresh failed. The saved lists still show. */
  failure: Failure | undefined;
  isOnline: boolean;
  isRefreshing: boolean;
  onRefresh: () => void;
  onRescan: () => void;
}

function RefreshNotice({
  isOnline,
  failure,
  isRefreshing,
  onRefresh,
  onRescan,
}: ExtensionsViewProps): ReactNode {
  if (!isOnline) {
    return (
      <OfflineNotice description="This is the saved list. It refreshes when you’re back online." />
    );
  }
  if (!failure) return null;
  return (
    <FailureCard failure={failure}>
      {failure.kind === 'credentialRejected' ? (
        <Button
          icon={ScanLine}
          isCompact
          label="Scan a new code"
          onPress={onRescan}
          variant="elevated"
        />
      ) : (
        <Button
          icon={RefreshCw}
          isBusy={isRefreshing}
          isCompact
          label="Try again"
          onPress={onRefresh}
          variant="elevated"
        />
      )}
    </FailureCard>
  );
}

export function ExtensionsView(props: ExtensionsViewProps): ReactNode {
  const { siteLabel, catalog, isRefreshing, onRefresh } = props;
  const { colors } = useTheme();
  const hasUsableExtension = catalog?.extensions.some(
    ({ unavailableReason }) => unavailableReason === null,
  );

  return (
    <Screen isGrouped>
      <ScreenScrollView
        refreshControl={
          <RefreshControl
            onRefresh={onRefresh}
            refreshing={isRefreshing}
            tintColor={colors.textSecondary}
          />
        }
      >
        <LargeTitle
          subtitle={`From ${siteLabel}.${hasUsableExtension ? ' Turn them on in any chat.' : ''}`}
          title="Extensions"
          trailing={
            <IconButton
              icon={RefreshCw}
              isDisabled={isRefreshing || !props.isOnline}
              label="Refresh"
              onPress={onRefresh}
            />
          }
        />
        <RefreshNotice {...props} />
        {!catalog && !props.failure && <LoadingState />}
        {catalog?.extensions.length === 0 && (
          <EmptyState
            description="Add knowledge bases, tool servers and functions in WordPress, under AI Engine. They need its Pro edition."
            icon={Blocks}
            title="No extensions yet"
          />
        )}
        {catalog && <ExtensionSections extensions={catalog.extensions} />}
        {catalog && catalog.tools.length > 0 && <SiteToolSection tools={catalog.tools} />}
      </ScreenScrollView>
    </Screen>
  );
}
