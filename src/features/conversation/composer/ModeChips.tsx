import ImageIcon from 'lucide-react-native/icons/image';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';

interface ModeChipsProps {
  areToolsOn: boolean;
  isImageMode: boolean;
  onToggleTools: () => void;
  onToggleImageMode: () => void;
}

export function ModeChips(props: ModeChipsProps): ReactNode {
  return (
    <>
      <Chip
        icon={Wrench}
        isSelected={props.areToolsOn}
        label="Site tools"
        onPress={props.onToggleTools}
        role="switch"
      />
      <Chip
        icon={ImageIcon}
        isSelected={props.isImageMode}
        label="Image"
        onPress={props.onToggleImageMode}
        role="switch"
      />
    </>
  );
}
