export { ParentLayout as default } from '@/modules/passcode/ui/ParentLayout';
