export function formatChatCount(count: number): string {
  return count === 1 ? '1 chat' : `${count.toLocaleString('en-US')} chats`;
}
