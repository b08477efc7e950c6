import { confirmAction } from '@/components/sheet/confirm-sheet';
import { promptText } from '@/components/sheet/prompt-sheet';
import { showToast } from '@/components/ui/toast';
import { countConversations } from '@/db/conversation-list';
import { renameSite } from '@/db/sites';
import { formatSiteAddress, type Site } from '@/domain/site';
import { parseSiteLabel } from '@/domain/site-label';
import type { Runtime } from '@/runtime/create-runtime';
import { removeSite } from '@/runtime/remove-site';

export function promptSiteRename({ database }: Runtime, site: Site): Promise<boolean> {
  return promptText({
    title: 'Rename site',
    label: 'Name',
    hint: 'The name changes only in Quoin.',
    initialValue: site.label,
    submitLabel: 'Save',
    onSubmit: async (text) => renameSite(database, site.id, parseSiteLabel(text)),
  });
}

function describeLoss(chatCount: number): string {
  if (chatCount === 0) return 'It has no chats. Its sign-in will be deleted from this device.';
  const chats = chatCount === 1 ? '1 chat' : `${chatCount.toLocaleString('en-US')} chats`;
  return `Its ${chats}, photos and sign-in will be deleted from this device. This can’t be undone.`;
}

export async function confirmSiteRemoval(runtime: Runtime, site: Site): Promise<void> {
  const chatCount = await countConversations(runtime.database, site.id);
  const isConfirmed = await confirmAction({
    title: `Remove ${site.label}?`,
    description: `${describeLoss(chatCount)} Your posts and pages stay as they are.`,
    confirmLabel: 'Remove site',
    isDestructive: true,
  });
  if (!isConfirmed) return;

  const { isRevoked } = await removeSite(runtime, site);
  if (isRevoked) return showToast('Site removed');
  await confirmAction({
    title: 'One step left in WordPress',
    description: `${site.label} is gone from this device, but Quoin couldn’t tell ${formatSiteAddress(site.baseUrl)} to end its sign-in. In WordPress, open Users → Profile → Application Passwords and revoke the entry for this device.`,
    confirmLabel: 'OK',
    cancelLabel: null,
  });
}
