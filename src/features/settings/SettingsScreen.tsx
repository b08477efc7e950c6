import { useQuery } from '@tanstack/react-query';
import { useIsFocused, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { showFailure, showToast } from '@/components/ui/toast';
import type { Preferences } from '@/domain/preferences';
import { selectInitialModel } from '@/features/conversation/model-requirements';
import { pickModel } from '@/features/model-picker/pick-model';
import { useChatModels } from '@/features/model-picker/use-chat-models';
import { playHaptic } from '@/platform/haptics';
import { createQueryKey } from '@/runtime/query-client';
import { useRuntime } from '@/runtime/runtime-context';
import { useActiveScope, useIsOnline, useSite, useSites } from '@/runtime/site-hooks';

import { SettingsView } from './SettingsView';
import { readStorageUsage } from './storage-usage';

export function SettingsScreen(): ReactNode {
  const { database, preferences, services } = useRuntime();
  const router = useRouter();
  const scope = useActiveScope();
  const site = useSite(scope);
  const siteCount = useSites().data?.length;
  const isOnline = useIsOnline();
  const appearance = useStore(preferences.appearance);
  const syncState = useStore(preferences.sync, (sync) => sync.state);
  const defaultModelRef = useStore(preferences.defaultModels, (modelRefs) => modelRefs[scope]);
  const models = useChatModels(scope);
  const defaultModel =
    models && selectInitialModel({ models, defaultModelRef, isOnline, localModelId: undefined });

  // Files change without a database write, so each visit to the tab measures again.
  const storage = useQuery({
    queryKey: createQueryKey(['localModels'], 'storageUsage'),
    queryFn: () => readStorageUsage(database, services.files),
    enabled: useIsFocused(),
    staleTime: 0,
  });

  function changeAppearance(change: Partial<Preferences>): void {
    playHaptic('selection');
    preferences.setAppearance(change).catch(showFailure);
  }

  async function pickDefaultModel(): Promise<void> {
    const choice = await pickModel({
      scope,
      selectedModelRef: defaultModel?.modelRef,
      title: 'Default model',
      subtitle: `New chats on ${site?.label ?? 'this device'} start with it.`,
    });
    if (choice) await preferences.setDefaultModel(scope, choice.modelRef);
  }

  async function clearCache(): Promise<void> {
    await services.files.clearCache();
    await storage.refetch();
    showToast('Cache cleared');
  }

  return (
    <SettingsView
      appearance={appearance}
      defaultModelName={models && (defaultModel?.modelName ?? 'None')}
      hasStorageError={storage.isError}
      onChangeAppearance={changeAppearance}
      onClearCache={() => void clearCache().catch(showFailure)}
      onMeasureStorage={() => void storage.refetch()}
      onOpenAbout={() => router.navigate('/about')}
      onOpenSites={() => router.navigate('/sites')}
      onPickDefaultModel={() => void pickDefaultModel().catch(showFailure)}
      siteCount={siteCount}
      siteLabel={site?.label ?? null}
      storageUsage={storage.data}
      syncState={syncState}
    />
  );
}
