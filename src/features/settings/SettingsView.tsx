import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { LargeTitle } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import type { Preferences } from '@/domain/preferences';
import type { SyncState } from '@/preferences/scope-preferences';

import { AccentPicker } from './AccentPicker';
import type { StorageUsage } from './storage-usage';
import { StorageSummary } from './StorageSummary';
import { ThemePicker } from './ThemePicker';

export interface SettingsViewProps {
  appearance: Preferences;
  /** Null in the device scope. */
  siteLabel: string | null;
  syncState: SyncState;
  /** Undefined while loading, as are `siteCount` and `storageUsage`. */
  defaultModelName: string | undefined;
  siteCount: number | undefined;
  storageUsage: StorageUsage | undefined;
  hasStorageError: boolean;
  onChangeAppearance: (change: Partial<Preferences>) => void;
  onPickDefaultModel: () => void;
  onOpenSites: () => void;
  onMeasureStorage: () => void;
  onClearCache: () => void;
  onOpenAbout: () => void;
}

function describeAppearanceSync(siteLabel: string | null, syncState: SyncState): string {
  if (siteLabel === null) return 'Saved on this device.';
  switch (syncState) {
    case 'synced':
      return `Follows your account on ${siteLabel}.`;
    case 'saveFailed':
      return `Saved on this device. ${siteLabel} gets it the next time Quoin connects.`;
    case 'themeUnsupported':
      return `The accent follows your account on ${siteLabel}. That site has no System theme, so it applies only here.`;
  }
}

export function SettingsView(props: SettingsViewProps): ReactNode {
  const { appearance, siteCount, onChangeAppearance } = props;
  return (
    <Screen isGrouped>
      <ScreenScrollView>
        <LargeTitle title="Settings" />

        <Section
          footer={describeAppearanceSync(props.siteLabel, props.syncState)}
          title="Appearance"
        >
          <Card>
            <ThemePicker
              onSelect={(theme) => onChangeAppearance({ theme })}
              selectedMode={appearance.theme}
            />
            <AccentPicker
              onSelect={(accent) => onChangeAppearance({ accent })}
              selectedAccent={appearance.accent}
            />
          </Card>
        </Section>

        <Section title="Chat">
          <Card>
            <ListRow
              hasChevron
              icon={Sparkles}
              onPress={props.onPickDefaultModel}
              title="Default model"
              value={props.defaultModelName}
            />
            <ListRow
              hasChevron
              icon={Globe}
              onPress={props.onOpenSites}
              title="Sites"
              value={siteCount === 0 ? 'None' : siteCount?.toString()}
            />
          </Card>
        </Section>

        <Section
          footer="Clearing the cache removes temporary files. Your chats, photos and models stay."
          title="Storage"
        >
          <Card>
            {props.hasStorageError ? (
              <ListRow
                onPress={props.onMeasureStorage}
                subtitle="Tap to try again."
                title="Couldn’t measure storage"
              />
            ) : (
              <StorageSummary usage={props.storageUsage} />
            )}
            <ListRow color="accent" onPress={props.onClearCache} title="Clear cache" />
          </Card>
        </Section>

        <Card>
          <ListRow hasChevron icon={Info} onPress={props.onOpenAbout} title="About Quoin" />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
