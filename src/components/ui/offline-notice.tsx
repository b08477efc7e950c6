import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { ListRow } from './list-row';

/** `description` says what still works on the current screen. */
export function OfflineNotice({ description }: { description: string }): ReactNode {
  return (
    <View role="status">
      <Card>
        <ListRow icon={WifiOff} subtitle={description} title="You’re offline" />
      </Card>
    </View>
  );
}
