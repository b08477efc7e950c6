import type { LucideIcon } from 'lucide-react-native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Check from 'lucide-react-native/icons/check';
import Cpu from 'lucide-react-native/icons/cpu';
import FileInput from 'lucide-react-native/icons/file-input';
import Link from 'lucide-react-native/icons/link';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/theme/tokens';

import type { ModelActions } from './model-actions';
import { formatMegabytes } from './model-text';
import type { NextStep } from './next-step';

interface StepLayoutProps {
  icon: LucideIcon;
  title: string;
  description: string;
  children: ReactNode;
}

function StepLayout({ icon, title, description, children }: StepLayoutProps): ReactNode {
  return (
    <Card>
      <View style={styles.content}>
        <View style={styles.message}>
          <Avatar icon={icon} isProminent />
          <View aria-live="polite" style={styles.text}>
            <Text role="heading" variant="header">
              {title}
            </Text>
            <Text color="textSecondary">{description}</Text>
          </View>
        </View>
        <View style={styles.buttons}>{children}</View>
      </View>
    </Card>
  );
}

interface NextStepCardProps {
  step: NextStep;
  actions: ModelActions;
}

export function NextStepCard({ step, actions }: NextStepCardProps): ReactNode {
  switch (step.type) {
    case 'startChat':
      return (
        <StepLayout
          description="It works anywhere, even in airplane mode."
          icon={Check}
          title={`${step.model.name} is ready`}
        >
          <Button
            icon={MessageSquare}
            label="Start a chat"
            onPress={() => actions.onStartChat(step.model)}
          />
        </StepLayout>
      );
    case 'download':
      return (
        <StepLayout
          description={`Download once, then chat without a connection. ${step.model.name} is a good start for this device.`}
          icon={Cpu}
          title="Get your first model"
        >
          <Button
            icon={ArrowDownToLine}
            label={`Get ${step.model.name} · ${formatMegabytes(step.model.sizeMb)}`}
            onPress={() => actions.onDownload(step.model)}
          />
        </StepLayout>
      );
    case 'chooseSource':
      return (
        <StepLayout
          description="Download from a folder you trust, such as one on your own site, or import a GGUF file that’s already on this device."
          icon={Cpu}
          title="Choose where models come from"
        >
          <Button icon={Link} label="Enter a download address" onPress={actions.onEditAddress} />
          <Button
            icon={FileInput}
            label="Import a file"
            onPress={actions.onImport}
            variant="secondary"
          />
        </StepLayout>
      );
  }
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
  message: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  buttons: { gap: spacing.sm },
});
