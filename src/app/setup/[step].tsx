export { SetupStepScreen as default } from '@/modules/onboarding/ui/SetupStepScreen';
