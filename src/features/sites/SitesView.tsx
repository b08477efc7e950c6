import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { LoadingState } from '@/components/ui/loading-state';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatSiteAddress, type Site } from '@/domain/site';
import { useTheme } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import type { SiteStatus } from './site-status';

const REMOVING_STATUS: SiteStatus = { label: 'Removing…', color: 'textSecondary' };

export interface SiteEntry {
  site: Site;
  status: SiteStatus;
  isActive: boolean;
}

interface SitesViewProps {
  /** Undefined while loading. */
  entries: SiteEntry[] | undefined;
  removingSiteId?: string;
  onSelect: (entry: SiteEntry) => void;
  onShowOptions: (entry: SiteEntry) => void;
  onAdd: () => void;
  onBack: () => void;
}

function SiteRow({ entry, ...props }: SitesViewProps & { entry: SiteEntry }): ReactNode {
  const { colors } = useTheme();
  const { site, isActive } = entry;
  const isRemoving = site.id === props.removingSiteId;
  const status = isRemoving ? REMOVING_STATUS : entry.status;
  return (
    <View style={styles.row}>
      <Touchable
        aria-checked={isActive}
        isDisabled={isRemoving}
        onPress={() => props.onSelect(entry)}
        role="radio"
        style={styles.summary}
      >
        <Avatar isProminent={isActive} name={site.label} />
        <View style={styles.text}>
          <Text numberOfLines={2} variant="label">
            {site.label}
          </Text>
          <Text color="textSecondary" numberOfLines={2} variant="caption">
            {formatSiteAddress(site.baseUrl)} · {site.username}
          </Text>
          <Text color="textSecondary" variant="caption">
            {site.cmsVersion && `WordPress ${site.cmsVersion} · `}Plugin {site.pluginVersion}
          </Text>
          <View style={styles.status}>
            <View style={[styles.dot, { backgroundColor: colors[status.color] }]} />
            <Text color={status.color} style={styles.text} variant="caption">
              {status.label}
            </Text>
          </View>
        </View>
        {isActive && <Icon color="accent" icon={Check} />}
      </Touchable>
      <IconButton
        color="textSecondary"
        icon={Ellipsis}
        isDisabled={isRemoving}
        label={`Options for ${site.label}`}
        onPress={() => props.onShowOptions(entry)}
      />
    </View>
  );
}

function SiteList(props: SitesViewProps): ReactNode {
  if (!props.entries) return <LoadingState />;
  if (props.entries.length === 0) {
    return (
      <EmptyState
        description="Connect a WordPress site to chat with its models and let them work on it."
        icon={Globe}
        title="No sites yet"
      >
        <Button icon={ScanLine} label="Connect a site" onPress={props.onAdd} />
      </EmptyState>
    );
  }
  return (
    <Section footer="Removing a site deletes its chats and sign-in from this device.">
      <Card>
        {props.entries.map((entry) => (
          <SiteRow {...props} entry={entry} key={entry.site.id} />
        ))}
      </Card>
    </Section>
  );
}

export function SitesView(props: SitesViewProps): ReactNode {
  return (
    <Screen isGrouped>
      <ScreenHeader
        leading={<BackButton onPress={props.onBack} />}
        title="Sites"
        trailing={<IconButton icon={Plus} iconSize={22} label="Add a site" onPress={props.onAdd} />}
      />
      <ScreenScrollView>
        <SiteList {...props} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingEnd: spacing.xs },
  summary: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingStart: 14,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
  status: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  dot: { borderRadius: radii.pill, height: 7, width: 7 },
});
