import Layers from 'lucide-react-native/icons/layers';
import Plane from 'lucide-react-native/icons/plane';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Logo } from '@/components/ui/logo';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/theme/tokens';

const BENEFITS = [
  { icon: Layers, title: 'Every model on your site', detail: 'Switch in the middle of a chat.' },
  {
    icon: ShieldCheck,
    title: 'Nothing changes without you',
    detail: 'See each action before it runs.',
  },
  { icon: Plane, title: 'Works with no connection', detail: 'Download a model and keep going.' },
];

interface WelcomeViewProps {
  onConnectSite: () => void;
  onUseDevice: () => void;
}

export function WelcomeView({ onConnectSite, onUseDevice }: WelcomeViewProps): ReactNode {
  return (
    <Screen>
      <ScreenScrollView>
        <View style={styles.column}>
          <View style={styles.introduction}>
            <Logo size={52} />
            <View style={styles.headline}>
              <Text maxFontSizeMultiplier={1.5} role="heading" variant="display">
                {'Your site.\nYour assistant.'}
              </Text>
              <Text color="textSecondary" variant="message">
                Quoin talks to your WordPress site or to this device, and to nobody else.
              </Text>
            </View>
            <View style={styles.benefits}>
              {BENEFITS.map(({ icon, title, detail }) => (
                <View accessible key={title} style={styles.benefit}>
                  <Avatar icon={icon} size={40} />
                  <View style={styles.benefitText}>
                    <Text variant="rowStrong">{title}</Text>
                    <Text color="textSecondary" variant="caption">
                      {detail}
                    </Text>
                  </View>
                </View>
              ))}
            </View>
          </View>
          <View style={styles.actions}>
            <Button icon={ScanLine} label="Connect a site" onPress={onConnectSite} />
            <Button label="Use on this device" onPress={onUseDevice} variant="secondary" />
          </View>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    flexGrow: 1,
    maxWidth: sizes.formMaxWidth,
    paddingHorizontal: spacing.xs,
    width: '100%',
  },
  introduction: {
    flexGrow: 1,
    gap: spacing.xxl,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  headline: { gap: spacing.md },
  benefits: { gap: 20 },
  benefit: { alignItems: 'center', flexDirection: 'row', gap: 14 },
  benefitText: { flex: 1 },
  actions: { gap: 10 },
});
