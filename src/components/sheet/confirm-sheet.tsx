import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

import { SheetLayout } from './sheet-layout';
import { showSheet } from './sheet-queue';

interface Confirmation {
  title: string;
  /** For a destructive action, names what is lost. */
  description: string;
  confirmLabel: string;
  /** Null for a notice that only needs acknowledging. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface ConfirmSheetProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { cancelLabel = 'Cancel', onAnswer } = props;
  const buttons = (
    <>
      <Button
        label={props.confirmLabel}
        onPress={() => onAnswer(true)}
        variant={props.isDestructive ? 'destructive' : 'primary'}
      />
      {cancelLabel !== null && (
        <Button label={cancelLabel} onPress={() => onAnswer(false)} variant="secondary" />
      )}
    </>
  );
  return (
    <SheetLayout footer={buttons} title={props.title}>
      <Text color="textSecondary">{props.description}</Text>
    </SheetLayout>
  );
}

export async function confirmAction(confirmation: Confirmation): Promise<boolean> {
  const answer = await showSheet<boolean>((close) => (
    <ConfirmSheet {...confirmation} onAnswer={close} />
  ));
  return answer === true;
}
