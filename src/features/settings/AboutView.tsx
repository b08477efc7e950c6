import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Logo } from '@/components/ui/logo';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { spacing } from '@/theme/tokens';

import { OPEN_SOURCE_PROJECTS } from './open-source-projects';

interface AboutViewProps {
  version: string | undefined;
  onOpenLink: (url: string) => void;
  onBack: () => void;
}

export function AboutView({ version, onOpenLink, onBack }: AboutViewProps): ReactNode {
  return (
    <Screen isGrouped>
      <ScreenHeader leading={<BackButton onPress={onBack} />} title="About" />
      <ScreenScrollView>
        <View style={styles.identity}>
          <Logo size={56} />
          <Text style={styles.name} variant="heading">
            Quoin
          </Text>
          {version !== undefined && (
            <Text color="textSecondary" selectable>
              Version {version}
            </Text>
          )}
        </View>

        <Section title="Privacy">
          <Card>
            <ListRow
              icon={EyeOff}
              subtitle="Quoin has no account, analytics or server of its own."
              title="Nothing is collected"
            />
            <ListRow
              icon={Globe}
              subtitle="Your site passes them to the provider of the model you chose."
              title="Site chats go to your site"
            />
            <ListRow
              icon={Smartphone}
              subtitle="What you write to a downloaded model never leaves this device."
              title="On-device chats stay here"
            />
          </Card>
        </Section>

        <Section
          footer="Each downloadable model has its own licence, which is shown in Models."
          title="Open-source licences"
        >
          <Card>
            {OPEN_SOURCE_PROJECTS.map(({ name, license, url }) => (
              <ListRow
                key={name}
                onPress={() => onOpenLink(url)}
                title={name}
                trailing={<Icon color="textSecondary" icon={ArrowUpRight} size={16} />}
                value={license}
              />
            ))}
          </Card>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.lg },
  name: { marginTop: spacing.md },
});
