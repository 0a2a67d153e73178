import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/services/services';
import { colors, radii } from '@/theme/tokens';

type Props = { fileName: string; label: string };

export function HistoryImage({ fileName, label }: Props): ReactElement {
  const { images } = useServices();
  return (
    <Image
      source={{ uri: images.getUri(fileName) }}
      recyclingKey={fileName}
      // A disk cache would keep a copy after Reset all.
      cachePolicy="memory"
      accessible
      accessibilityLabel={label}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: 200, height: 150, borderRadius: radii.tile, backgroundColor: colors.disabled },
});
