export { ExtensionsScreen as default } from '@/features/extensions/ExtensionsScreen';
