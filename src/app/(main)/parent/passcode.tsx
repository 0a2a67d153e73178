export { ChangePasscodeScreen as default } from '@/modules/passcode/ui/ChangePasscodeScreen';
