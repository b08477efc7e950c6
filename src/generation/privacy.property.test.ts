import fc from 'fast-check';

import { switchSibling } from '@/db/branch';
import { branchConversation } from '@/db/conversations';
import { isFailureKind } from '@/domain/failure';
import type { BranchMessage } from '@/domain/message';
import {
  type ConnectedApp,
  LOCAL_REPLY_PREFIX,
  withConnectedApp,
} from '@dev/testing/generation/connected-app';
import { CHAT_ID, LOCAL_MODEL } from '@dev/testing/generation/seed-data';
import { PROTOCOLS } from '@dev/testing/sites/contract-fixture';

const actionArbitrary = fc.record({
  type: fc.constantFrom('send', 'send', 'answerOffline', 'edit', 'regenerate', 'branch', 'switch'),
  /** `current` is the conversation's model. */
  model: fc.constantFrom('local', 'server', 'current'),
  hasPhoto: fc.boolean(),
  messageIndex: fc.nat(),
});

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** The test, not the app, decides which text and photo bytes carry this marker. */
const SECRET = 'SECRET';

async function sendQuestion(
  app: ConnectedApp,
  conversationId: string,
  action: Action,
  { marker, isLocal }: { marker: string; isLocal: boolean },
): Promise<void> {
  const attachmentIds = action.hasPhoto ? [(await app.addPhoto(`${marker} photo`)).id] : [];
  const model = isLocal ? LOCAL_MODEL : app.serverModel;
  await app.sendText(`${marker} question`, { conversationId, attachmentIds, ...model });
}

async function answerOffline(
  app: ConnectedApp,
  conversationId: string,
  action: Action,
): Promise<void> {
  app.services.network.setState({ isOnline: false });
  await sendQuestion(app, conversationId, action, { marker: SECRET, isLocal: false });
  const failedReply = await app.waitForEnd(conversationId);
  app.services.network.setState({ isOnline: true });
  expect(failedReply.failure?.kind).toBe('offline');
  await app.generation.regenerateReply(failedReply.id, LOCAL_MODEL);
}

function editQuestion(app: ConnectedApp, question: BranchMessage, action: Action): Promise<void> {
  const isLocal = action.model === 'local';
  const text = `${question.text} ${isLocal ? SECRET : 'edited'}`;
  const input = { text, attachmentIds: question.attachments.map(({ id }) => id) };
  return app.generation.editMessage(question.id, input, isLocal ? LOCAL_MODEL : app.serverModel);
}

/** Returns the conversation that the next action applies to. */
async function applyAction(
  app: ConnectedApp,
  conversationId: string,
  action: Action,
): Promise<string> {
  const branch = await app.readBranch(conversationId);
  const message = branch[action.messageIndex % branch.length];
  const isLocal = action.model === 'local';

  if (action.type === 'answerOffline') {
    await answerOffline(app, conversationId, action);
  } else if (action.type === 'send' || !message) {
    await sendQuestion(app, conversationId, action, {
      marker: isLocal ? SECRET : 'Public',
      isLocal,
    });
  } else if (action.type === 'edit') {
    const question = branch.find(({ id }) => id === message.parentId);
    await editQuestion(app, message.role === 'user' ? message : question!, action);
  } else if (action.type === 'regenerate') {
    const model = { local: LOCAL_MODEL, server: app.serverModel, current: undefined }[action.model];
    await app.generation.regenerateReply(message.id, model);
  } else if (action.type === 'branch') {
    return branchConversation(app.database, message.id, app.services.createId);
  } else {
    await switchSibling(app.database, message.id, message.siblingIndex > 0 ? -1 : 1);
  }
  return conversationId;
}

function serializeReceivedData({ site }: ConnectedApp): string {
  const uploads = [...site.content.media.values()].map(({ bytes }) => bytes.toString());
  return JSON.stringify([site.requestLog, uploads]);
}

test.each(PROTOCOLS)(
  'no text or photo of a local turn reaches a site over %s',
  async (protocol) => {
    let allReceivedData = '';
    let refusalCount = 0;
    const actionsArbitrary = fc.array(actionArbitrary, { minLength: 8, maxLength: 20 });

    const property = fc.asyncProperty(actionsArbitrary, (actions) =>
      withConnectedApp(protocol, async (app) => {
        let conversationId = CHAT_ID;
        for (const action of actions) {
          try {
            conversationId = await applyAction(app, conversationId, action);
          } catch (error) {
            if (!isFailureKind(error, 'model')) throw error;
            refusalCount++;
          }
          await app.waitForEnd(conversationId);
        }

        const receivedData = serializeReceivedData(app);
        expect(receivedData).not.toContain(SECRET);
        expect(receivedData).not.toContain(LOCAL_REPLY_PREFIX);
        allReceivedData += receivedData;
      }),
    );
    await fc.assert(property, { seed: 5, numRuns: 15 });

    // The runs did send text and photos, and did try to send local turns.
    expect(allReceivedData).toContain('Public question');
    expect(allReceivedData).toContain('Public photo');
    expect(refusalCount).toBeGreaterThan(0);
  },
);
