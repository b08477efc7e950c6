import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { FailureMessage } from '@/components/ui/failure-card';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import type { Failure } from '@/domain/failure';
import { createStylesHook, getTheme, ThemeContext, useTheme } from '@/theme/theme';
import { radii, sizes, spacing } from '@/theme/tokens';

import { Viewfinder } from './Viewfinder';

interface ScanViewProps {
  camera: ReactNode;
  isConnecting: boolean;
  failure: Failure | null;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onScanAgain: () => void;
  onEnterCode: () => void;
  onClose: () => void;
}

function ScanStatus({ isConnecting, failure, onScanAgain, onEnterCode }: ScanViewProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  if (isConnecting) {
    return (
      <View accessible aria-live="polite" style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
        <Text variant="label">Checking your site…</Text>
      </View>
    );
  }
  return (
    <>
      {failure ? (
        <FailureMessage failure={failure} />
      ) : (
        <View style={styles.instructions}>
          <Text variant="label">Scan your site’s code</Text>
          <Text color="textSecondary">
            In WordPress, go to Meow Apps → AI Engine → Settings → Workspace and choose “Show QR
            code”.
          </Text>
        </View>
      )}
      <View style={styles.actions}>
        {failure && <Button label="Scan again" onPress={onScanAgain} />}
        <Button
          label="Enter a code instead"
          onPress={onEnterCode}
          variant={failure ? 'plain' : 'secondary'}
        />
      </View>
    </>
  );
}

export function ScanView(props: ScanViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Controls over the camera are light in both themes.
  const cameraTheme = getTheme('dark', useTheme().accent);

  return (
    <View style={[styles.screen, { backgroundColor: cameraTheme.colors.backgroundControl }]}>
      <ThemeContext value={cameraTheme}>
        <View style={StyleSheet.absoluteFill}>{props.camera}</View>
        <View
          style={[
            styles.header,
            { paddingLeft: insets.left, paddingRight: insets.right, paddingTop: insets.top },
          ]}
        >
          <ScreenHeader
            leading={<IconButton icon={X} label="Close" onPress={props.onClose} />}
            title="Connect a site"
            trailing={
              <IconButton
                icon={props.isTorchOn ? FlashlightOff : Flashlight}
                label={props.isTorchOn ? 'Turn the light off' : 'Turn the light on'}
                onPress={props.onToggleTorch}
              />
            }
          />
        </View>
        <Viewfinder />
      </ThemeContext>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.panelContent, { paddingBottom: insets.bottom + spacing.lg }]}
        style={styles.panel}
      >
        <ScanStatus {...props} />
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1 },
  header: { backgroundColor: colors.scrim },
  panel: {
    alignSelf: 'center',
    backgroundColor: colors.backgroundElevated,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    flexGrow: 0,
    maxWidth: sizes.formMaxWidth,
    width: '100%',
  },
  panelContent: { gap: spacing.lg, padding: 20 },
  progress: { alignItems: 'center', gap: spacing.md, paddingVertical: 44 },
  instructions: { gap: spacing.xs },
  actions: { gap: spacing.xs },
}));
