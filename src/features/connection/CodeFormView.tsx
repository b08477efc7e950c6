import CameraOff from 'lucide-react-native/icons/camera-off';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FailureCard } from '@/components/ui/failure-card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TextField } from '@/components/ui/text-field';
import type { ConnectionForm, ConnectionFormErrors } from '@/domain/connection-form';
import type { Failure } from '@/domain/failure';
import { sizes, spacing } from '@/theme/tokens';

import type { CameraState } from './use-camera-state';

const CAMERA_NOTICES: Partial<
  Record<CameraState, { title: string; subtitle: string; actionLabel: string }>
> = {
  denied: {
    title: 'Camera access is off',
    subtitle: 'Allow it to scan your site’s code, or enter the code here.',
    actionLabel: 'Allow camera access',
  },
  blocked: {
    title: 'Camera access is off',
    subtitle: 'Turn it on in Settings to scan your site’s code, or enter the code here.',
    actionLabel: 'Open Settings',
  },
  failed: {
    title: 'The camera didn’t start',
    subtitle: 'Another app may be using it. You can enter the code here.',
    actionLabel: 'Try the camera again',
  },
};

interface CodeFormViewProps {
  form: ConnectionForm;
  errors: ConnectionFormErrors;
  cameraState: CameraState;
  isConnecting: boolean;
  failure: Failure | null;
  onChangeAddress: (address: string) => void;
  onChangeCode: (code: string) => void;
  onPaste: () => void;
  onSubmit: () => void;
  onUseCamera: () => void;
  onClose: () => void;
}

export function CodeFormView(props: CodeFormViewProps): ReactNode {
  const { form, errors, failure } = props;
  const notice = CAMERA_NOTICES[props.cameraState];
  return (
    <Screen>
      <ScreenHeader
        leading={<IconButton icon={X} label="Close" onPress={props.onClose} />}
        title="Connect a site"
      />
      <ScreenScrollView>
        <View style={styles.form}>
          {notice && (
            <Card>
              <ListRow icon={CameraOff} subtitle={notice.subtitle} title={notice.title} />
            </Card>
          )}
          <TextField
            autoCapitalize="none"
            autoCorrect={false}
            error={errors.address}
            inputMode="url"
            label="Site address"
            onChangeText={props.onChangeAddress}
            placeholder="example.com"
            value={form.address}
          />
          <TextField
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            error={errors.code}
            hint="Paste the text that any QR reader gives for your site’s code, or only its token."
            label="Connection code"
            onChangeText={props.onChangeCode}
            onSubmitEditing={props.onSubmit}
            returnKeyType="go"
            trailing={<IconButton icon={ClipboardPaste} label="Paste" onPress={props.onPaste} />}
            value={form.code}
          />
          {failure && <FailureCard failure={failure} />}
          <View style={styles.actions}>
            <Button isBusy={props.isConnecting} label="Connect" onPress={props.onSubmit} />
            <Button
              label={notice?.actionLabel ?? 'Scan a code instead'}
              onPress={props.onUseCamera}
              variant="plain"
            />
          </View>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { alignSelf: 'center', gap: 20, maxWidth: sizes.formMaxWidth, width: '100%' },
  actions: { gap: spacing.xs },
});
