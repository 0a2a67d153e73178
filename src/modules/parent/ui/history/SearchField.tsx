import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { TextField } from '@/components/TextField';
import { layout } from '@/components/layout';
import { sizes, spacing } from '@/theme/tokens';

type Props = { value: string; onChange: (value: string) => void };

export function SearchField({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[layout.column, styles.container]}>
      <TextField
        label={t('parent.history.search')}
        placeholder={t('parent.history.searchPlaceholder')}
        isLabelHidden
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon icon={Search} size={20} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingLeft: sizes.target },
  icon: { position: 'absolute', left: spacing.xxl, pointerEvents: 'none' },
});
