import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Covers its earlier siblings briefly after mounting, so that the second tap of a double tap does
 * not press a control that the first tap revealed.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  // A view that draws nothing is flattened, and would receive no touch.
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
