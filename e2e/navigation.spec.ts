import { getButton, getComposer } from './chat-actions';
import { connectSite, expect, test } from './fixtures';

test('a double tap on New chat opens one chat', async ({ page, sites }) => {
  await connectSite(page, sites.socket.code);

  await getButton(page, 'New chat').evaluate(async (button: HTMLElement) => {
    button.click();
    await new Promise(requestAnimationFrame);
    button.click();
  });
  await expect(getComposer(page)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'New chat')).toBeVisible();
});
