import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import ImageIcon from 'lucide-react-native/icons/image';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wrench from 'lucide-react-native/icons/wrench';

import type { ModelCapability } from './chat-model';

export const CAPABILITY_LABELS: Record<ModelCapability, { icon: LucideIcon; label: string }> = {
  imageGeneration: { icon: ImageIcon, label: 'Makes images' },
  vision: { icon: Eye, label: 'Reads photos' },
  tools: { icon: Wrench, label: 'Uses tools' },
  onDevice: { icon: Smartphone, label: 'On this device' },
};
