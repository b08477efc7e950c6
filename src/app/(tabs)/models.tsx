export { ModelLibraryScreen as default } from '@/features/model-library/ModelLibraryScreen';
