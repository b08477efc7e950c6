import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openLink } from '@/components/markdown/open-link';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatSiteAddress } from '@/domain/site';
import type { PostReference } from '@/domain/tools/post-results';
import { formatStatus } from '@/domain/tools/post-status';
import { formatInlineText } from '@/domain/tools/visible-text';
import { createStylesHook } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

export function PostCard({ post, baseUrl }: { post: PostReference; baseUrl: string }): ReactNode {
  const styles = useStyles();
  const title = formatInlineText(post.title ?? '') || `Post ${post.id}`;
  const address = formatSiteAddress(baseUrl);
  const subtitle = post.status ? `${formatStatus(post.status)} · ${address}` : address;
  // WordPress redirects this form to the permalink, so no address from a tool's result is opened.
  const url = `${baseUrl}/?p=${post.id}`;

  return (
    <Touchable
      accessibilityHint="Opens the post in your browser"
      aria-label={`${title}, ${subtitle}`}
      onPress={() => openLink(url)}
      role="link"
      style={styles.card}
    >
      <View style={styles.tile}>
        <Icon icon={post.status === 'publish' ? Globe : FileText} size={18} />
      </View>
      <View style={styles.text}>
        <Text numberOfLines={2} variant="rowStrong">
          {title}
        </Text>
        <Text color="textSecondary" numberOfLines={1} variant="caption">
          {subtitle}
        </Text>
      </View>
      <Icon color="textSecondary" icon={ArrowUpRight} size={18} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  tile: {
    alignItems: 'center',
    backgroundColor: colors.backgroundControl,
    borderRadius: radii.code,
    height: 36,
    justifyContent: 'center',
    width: 36,
  },
  text: { flex: 1 },
}));
