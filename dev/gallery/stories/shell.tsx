import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { ConfirmSheet } from '@/components/sheet/confirm-sheet';
import { type MenuItem, MenuSheet } from '@/components/sheet/menu-sheet';
import { PromptSheet } from '@/components/sheet/prompt-sheet';
import { CrashView, DatabaseErrorView, NotFoundView } from '@/features/launch/ErrorViews';
import { NoChatView } from '@/features/navigation/NoChatView';
import { TabBarView } from '@/features/navigation/TabBarView';

import { doNothing, type Stories } from '../story';

const MENU_ITEMS: MenuItem[] = [
  { title: 'Rename', icon: Pencil, onSelect: doNothing },
  {
    title: 'Reconnect',
    subtitle: 'Scan a new code and keep your chats',
    icon: ScanLine,
    onSelect: doNothing,
  },
  { title: 'Remove', icon: Trash2, color: 'danger', onSelect: doNothing },
];

export const stories: Stories = {
  'database-error': {
    frame: 'screen',
    render: () => (
      <DatabaseErrorView errorMessage="Error: database or disk is full" onRetry={doNothing} />
    ),
  },
  crash: {
    frame: 'screen',
    render: () => <CrashView errorMessage="RangeError: Invalid time value" onRetry={doNothing} />,
  },
  'not-found': { frame: 'screen', render: () => <NotFoundView onOpenChats={doNothing} /> },
  'no-chat': {
    frame: 'screen',
    render: () => (
      <>
        <NoChatView onNewChat={doNothing} />
        <TabBarView activePath="/" hasExtensions isGrouped={false} onSelect={doNothing} />
      </>
    ),
  },
  menu: {
    frame: 'sheet',
    render: () => <MenuSheet items={MENU_ITEMS} onItemPress={doNothing} title="Harbor Bakery" />,
  },
  confirmation: {
    frame: 'sheet',
    render: () => (
      <ConfirmSheet
        confirmLabel="Remove site"
        description="Its 12 chats, photos and sign-in will be deleted from this device."
        isDestructive
        onAnswer={doNothing}
        title="Remove Harbor Bakery?"
      />
    ),
  },
  prompt: {
    frame: 'sheet',
    render: () => (
      <PromptSheet
        hint="The name changes only in Quoin."
        initialValue="Harbor Bakery"
        label="Name"
        onSaved={doNothing}
        onSubmit={async () => undefined}
        submitLabel="Save"
        title="Rename site"
      />
    ),
  },
};
