import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

import type { ToolCallPhase } from '@/domain/tools/tool-call-state';

interface PhaseAppearance {
  color: 'success' | 'warning' | 'danger' | 'textSecondary';
  icon: LucideIcon;
}

export const PHASE_APPEARANCES: Record<ToolCallPhase, PhaseAppearance> = {
  awaiting: { color: 'textSecondary', icon: Clock },
  inProgress: { color: 'textSecondary', icon: Clock },
  done: { color: 'success', icon: Check },
  unapproved: { color: 'danger', icon: CircleAlert },
  undone: { color: 'textSecondary', icon: Undo2 },
  rejected: { color: 'textSecondary', icon: X },
  failed: { color: 'danger', icon: CircleAlert },
  unknown: { color: 'warning', icon: CircleQuestionMark },
};
