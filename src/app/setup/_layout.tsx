export { SetupLayout as default } from '@/modules/onboarding/ui/SetupLayout';
