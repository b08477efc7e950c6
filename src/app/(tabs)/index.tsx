export { ChatsTab as default } from '@/features/navigation/ChatsTab';
