import { AboutView } from '@/features/settings/AboutView';
import { SettingsView, type SettingsViewProps } from '@/features/settings/SettingsView';
import { useTheme } from '@/theme/theme';

import { doNothing, type Stories, type Story } from '../story';

function SettingsStory(props: Partial<SettingsViewProps>) {
  const { scheme, accent } = useTheme();
  return (
    <SettingsView
      appearance={{ theme: scheme, accent }}
      defaultModelName="Claude Sonnet"
      hasStorageError={false}
      onChangeAppearance={doNothing}
      onClearCache={doNothing}
      onMeasureStorage={doNothing}
      onOpenAbout={doNothing}
      onOpenSites={doNothing}
      onPickDefaultModel={doNothing}
      siteCount={2}
      siteLabel="Harbor Bakery"
      storageUsage={{ models: 1949e6, chats: 148e6, cache: 62e6, free: 3.1e9 }}
      syncState="synced"
      {...props}
    />
  );
}

function createStory(props: Partial<SettingsViewProps>): Story {
  return { frame: 'screen', render: () => <SettingsStory {...props} /> };
}

export const stories: Stories = {
  connected: createStory({}),
  loading: createStory({
    defaultModelName: undefined,
    siteCount: undefined,
    storageUsage: undefined,
  }),
  'device-only': createStory({
    defaultModelName: 'None',
    siteCount: 0,
    siteLabel: null,
    storageUsage: { models: 0, chats: 152e3, cache: 0, free: 41e9 },
  }),
  failures: createStory({ hasStorageError: true, syncState: 'saveFailed' }),
  'system-theme-local': createStory({
    appearance: { theme: 'system', accent: 'a1' },
    defaultModelName: 'Claude Sonnet with extended thinking (latest)',
    syncState: 'themeUnsupported',
  }),
  about: {
    frame: 'screen',
    render: () => <AboutView onBack={doNothing} onOpenLink={doNothing} version="1.0.0" />,
  },
};
