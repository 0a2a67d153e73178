export { GateScreen as default } from '@/modules/passcode/ui/GateScreen';
