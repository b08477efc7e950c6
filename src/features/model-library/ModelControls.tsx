import type { LucideIcon } from 'lucide-react-native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import type { LocalModel } from '@/domain/local-model';

import type { ModelActions } from './model-actions';

interface ModelControlsProps {
  model: LocalModel;
  canDownload: boolean;
  actions: ModelActions;
}

export function ModelControls({ model, canDownload, actions }: ModelControlsProps): ReactNode {
  function renderButton(
    icon: LucideIcon,
    verb: string,
    onPress: (model: LocalModel) => void,
    isEnabled = true,
  ): ReactNode {
    return (
      <IconButton
        fill="backgroundControl"
        icon={icon}
        iconSize={18}
        isDisabled={!isEnabled}
        label={`${verb} ${model.name}`}
        onPress={() => onPress(model)}
      />
    );
  }

  switch (model.state) {
    case 'notDownloaded':
      return renderButton(ArrowDownToLine, 'Download', actions.onDownload, canDownload);
    case 'downloading':
    case 'paused':
      return (
        <>
          {model.state === 'paused'
            ? renderButton(Play, 'Resume', actions.onDownload, canDownload)
            : renderButton(Pause, 'Pause', actions.onPause)}
          {renderButton(X, 'Cancel', actions.onCancel)}
        </>
      );
    case 'failed':
      return renderButton(X, 'Dismiss', actions.onCancel);
    case 'ready':
      return (
        <IconButton
          color="textSecondary"
          icon={Ellipsis}
          label={`Options for ${model.name}`}
          onPress={() => actions.onOpenModelMenu(model)}
        />
      );
  }
}
