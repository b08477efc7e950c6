import { confirmAction } from '@/components/sheet/confirm-sheet';
import { promptText } from '@/components/sheet/prompt-sheet';
import { showToast } from '@/components/ui/toast';
import { countConversations } from '@/db/conversation-list';
import { renameSite } from '@/db/sites';
import { formatChatCount } from '@/domain/chat-count';
import { parseDisplayName } from '@/domain/display-name';
import { formatSiteAddress, type Site } from '@/domain/site';
import type { Runtime } from '@/runtime/create-runtime';
import { removeSite } from '@/runtime/remove-site';

const MAX_LABEL_LENGTH = 60;

export function promptSiteRename({ database }: Runtime, site: Site): Promise<boolean> {
  return promptText({
    title: 'Rename site',
    label: 'Name',
    hint: 'The name changes only in Quoin.',
    initialValue: site.label,
    submitLabel: 'Save',
    onSubmit: async (text) =>
      renameSite(database, site.id, parseDisplayName(text, MAX_LABEL_LENGTH)),
  });
}

function describeLoss(chatCount: number): string {
  if (chatCount === 0) return 'This deletes the site’s sign-in from this device. It has no chats.';
  return `This deletes ${formatChatCount(chatCount)}, including any photos, and the site’s sign-in from this device. It can’t be undone.`;
}

export async function confirmSiteRemoval(runtime: Runtime, site: Site): Promise<boolean> {
  const chatCount = await countConversations(runtime.database, site.id);
  return confirmAction({
    title: `Remove ${site.label}?`,
    description: `${describeLoss(chatCount)} Your posts and pages stay as they are.`,
    confirmLabel: 'Remove site',
    isDestructive: true,
  });
}

export async function removeSiteAndReport(runtime: Runtime, site: Site): Promise<void> {
  const { isRevoked } = await removeSite(runtime, site);
  if (isRevoked) return showToast('Site removed');
  await confirmAction({
    title: 'One step left in WordPress',
    description: `${site.label} is gone from this device, but Quoin couldn’t tell ${formatSiteAddress(site.baseUrl)} to end its sign-in. In WordPress, open Users → Profile → Application Passwords and revoke the entry for this device.`,
    confirmLabel: 'OK',
    cancelLabel: null,
  });
}
