export function RewardsHost(): null {
  return null;
}
