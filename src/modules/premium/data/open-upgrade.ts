import { openParentArea } from '@/modules/passcode/data/gate';

/** Opens Upgrade behind the passcode gate, which explains `reason`. */
export function openUpgrade(reason: 'threadLimit' | 'premiumFeature'): void {
  openParentArea('/parent/upgrade', reason);
}
