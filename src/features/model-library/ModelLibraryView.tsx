import FileInput from 'lucide-react-native/icons/file-input';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { LoadingState } from '@/components/ui/loading-state';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { ReadErrorState } from '@/components/ui/read-error-state';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { LargeTitle } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import type { LocalModel } from '@/domain/local-model';
import type { ModelLibraryState } from '@/inference/model-library';
import { useTheme } from '@/theme/theme';

import type { ModelActions } from './model-actions';
import { formatDownloadAddress } from './model-text';
import { ModelRow } from './ModelRow';
import { type LibraryStatus, selectNextStep } from './next-step';
import { NextStepCard } from './NextStepCard';

export type LibraryContent = LibraryStatus & ModelLibraryState;

interface ModelSectionsProps {
  content: LibraryContent;
  actions: ModelActions;
}

function ModelSections({ content, actions }: ModelSectionsProps): ReactNode {
  const { colors } = useTheme();
  const { models, device, progress, downloadAddress, importingFileName } = content;
  const storedModels = models.filter(({ state }) => state !== 'notDownloaded');
  const availableModels = models.filter(({ state }) => state === 'notDownloaded');
  const nextStep = importingFileName === null ? selectNextStep(content) : null;

  const renderRow = (model: LocalModel): ReactNode => (
    <ModelRow
      actions={actions}
      device={device}
      key={model.id}
      model={model}
      progress={progress[model.id]}
    />
  );

  return (
    <>
      {!device.isOnline && <OfflineNotice description="Downloading a model needs a connection." />}
      {nextStep && <NextStepCard actions={actions} step={nextStep} />}
      {(storedModels.length > 0 || importingFileName !== null) && (
        <Section title="On this device">
          <Card>
            {storedModels.map(renderRow)}
            {importingFileName !== null && (
              <ListRow
                leading={<Avatar icon={FileInput} />}
                subtitle="Importing…"
                title={importingFileName}
                trailing={<ActivityIndicator aria-hidden color={colors.textSecondary} />}
              />
            )}
          </Card>
        </Section>
      )}
      {availableModels.length > 0 && (
        <Section title="Available">
          <Card>{availableModels.map(renderRow)}</Card>
        </Section>
      )}
      <Section
        footer="Downloads carry no account details. Larger models answer better and run best on recent devices."
        title="Source"
      >
        <Card>
          <ListRow
            hasChevron
            icon={Link}
            onPress={actions.onEditAddress}
            subtitle={downloadAddress ? formatDownloadAddress(downloadAddress) : 'Not set'}
            title="Download address"
          />
        </Card>
      </Section>
    </>
  );
}

interface ModelLibraryViewProps {
  /** Null while it loads, and when the first read fails. */
  content: LibraryContent | null;
  hasReadError: boolean;
  actions: ModelActions;
  onReload: () => void;
}

export function ModelLibraryView(props: ModelLibraryViewProps): ReactNode {
  const { content, hasReadError, actions, onReload } = props;
  return (
    <Screen isGrouped>
      <ScreenScrollView>
        <LargeTitle
          subtitle="They run on this device. Nothing you write leaves it."
          title="Models"
          trailing={
            <IconButton
              icon={Plus}
              iconSize={24}
              label="Add a model"
              onPress={actions.onOpenAddMenu}
            />
          }
        />
        {content && <ModelSections actions={actions} content={content} />}
        {!content && !hasReadError && <LoadingState label="Loading models" />}
        {!content && hasReadError && (
          <ReadErrorState onRetry={onReload} title="Couldn’t load your models" />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
