export { UpgradeScreen as default } from '@/modules/premium/ui/UpgradeScreen';
