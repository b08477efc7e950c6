import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';

import type { Failure } from '@/domain/failure';
import type { ToolCall } from '@/domain/tool-call';
import { escapeHiddenCharacters } from '@/domain/tools/visible-text';
import type { ToolNoticeProps } from '@/features/tool-calls/ToolNotice';

import type { PostSnapshot } from './post-snapshot';

const OUTDATED_NOTICE: ToolNoticeProps = {
  icon: RefreshCw,
  title: 'The post changed while this was open',
  detail: 'Nothing was sent. This is the new comparison, so check it and approve again.',
};

const REPEAT_NOTICE: ToolNoticeProps = {
  icon: Repeat,
  title: 'This change already ran',
  detail: 'You approved the same change earlier in this chat. Approving sends it a second time.',
};

const HIDDEN_CHARACTERS_NOTICE: ToolNoticeProps = {
  icon: EyeOff,
  title: 'Contains invisible characters',
  detail: 'They can hide or reorder text, so they are shown as codes that start with \\u.',
};

function createUnreadNotice({ title, detail }: Failure, isOutdated: boolean): ToolNoticeProps {
  const nextStep = isOutdated
    ? 'Nothing was sent. Approve again to go ahead without a comparison.'
    : 'The arguments below are still exactly what will run.';
  return {
    icon: CircleAlert,
    title: 'Couldn’t read the current post',
    detail: `${title}. ${detail} ${nextStep}`,
  };
}

export function listApprovalNotices(
  call: ToolCall,
  snapshot: PostSnapshot | null,
  isOutdated: boolean,
): ToolNoticeProps[] {
  const argumentText = call.tool + JSON.stringify(call.args);
  const notices: ToolNoticeProps[] = [];
  if (snapshot?.failure) notices.push(createUnreadNotice(snapshot.failure, isOutdated));
  else if (isOutdated) notices.push(OUTDATED_NOTICE);
  if (call.isRepeat) notices.push(REPEAT_NOTICE);
  if (escapeHiddenCharacters(argumentText) !== argumentText) notices.push(HIDDEN_CHARACTERS_NOTICE);
  return notices;
}
