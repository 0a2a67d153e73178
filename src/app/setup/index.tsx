export { WelcomeScreen as default } from '@/modules/onboarding/ui/WelcomeScreen';
