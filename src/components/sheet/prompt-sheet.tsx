import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { toFailure } from '@/domain/failure';

import { SheetLayout } from './sheet-layout';
import { showSheet } from './sheet-queue';

interface Prompt {
  title: string;
  subtitle?: string;
  label: string;
  hint?: string;
  initialValue?: string;
  submitLabel: string;
  inputProps?: TextInputProps;
  /** Validates and saves. When it rejects, the sheet stays open with the failure's `detail`. */
  onSubmit: (text: string) => Promise<unknown>;
}

interface PromptSheetProps extends Prompt {
  onSaved: () => void;
}

export function PromptSheet(props: PromptSheetProps): ReactNode {
  const [text, setText] = useState(props.initialValue ?? '');
  const save = useMutation({ mutationFn: () => props.onSubmit(text), onSuccess: props.onSaved });
  const submitText = (): void => {
    if (save.isIdle || save.isError) save.mutate();
  };

  return (
    <SheetLayout
      footer={<Button isBusy={save.isPending} label={props.submitLabel} onPress={submitText} />}
      subtitle={props.subtitle}
      title={props.title}
    >
      <TextField
        autoFocus
        error={save.error && toFailure(save.error).detail}
        hint={props.hint}
        label={props.label}
        onChangeText={setText}
        onSubmitEditing={submitText}
        returnKeyType="done"
        selectTextOnFocus
        value={text}
        {...props.inputProps}
      />
    </SheetLayout>
  );
}

/** Resolves with true when the text was saved. */
export async function promptText(prompt: Prompt): Promise<boolean> {
  const isSaved = await showSheet<boolean>((close) => (
    <PromptSheet {...prompt} onSaved={() => close(true)} />
  ));
  return isSaved === true;
}
