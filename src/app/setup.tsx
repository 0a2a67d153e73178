export { SetupScreen as default } from '@/modules/onboarding/ui/SetupScreen';
