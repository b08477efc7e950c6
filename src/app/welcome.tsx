export { WelcomeScreen as default } from '@/features/connection/WelcomeScreen';
