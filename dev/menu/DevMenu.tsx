import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { layout } from '@/components/layout';
import { useDatabase } from '@/database/hooks';
import { useAppLanguage } from '@/i18n/i18n';
import { useServices } from '@/services/services';
import { colors, spacing } from '@/theme/tokens';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { SAMPLE_PASSCODE } from '../profiles';
import { DEV_ACTIONS, type DevContext } from './dev-actions';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export function DevMenu(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const queryClient = useQueryClient();
  const context = { database: useDatabase(), services: useServices(), language: useAppLanguage() };
  const { mutate: runAction, isPending } = useMutation({
    async mutationFn(action: (context: DevContext) => unknown) {
      await action(context);
      void queryClient.invalidateQueries();
    },
    onSettled: () => setIsOpen(false),
  });

  return (
    <SafeAreaInsetsContext value={initialWindowMetrics?.insets ?? NO_INSETS}>
      <Pressable
        role="button"
        aria-label="Dev menu"
        hitSlop={spacing.sm}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon icon={Wrench} size={10} color={colors.onPrimary} />
      </Pressable>
      {isOpen && (
        <Sheet title={`Dev menu (passcode ${SAMPLE_PASSCODE})`} onClose={() => setIsOpen(false)}>
          {Object.entries(DEV_ACTIONS).map(([section, actions]) => (
            <View key={section} style={layout.stack}>
              <AppText variant="caption">{section}</AppText>
              <View style={layout.wrappingRow}>
                {Object.entries(actions).map(([label, action]) => (
                  <Button
                    key={label}
                    label={label}
                    size="small"
                    variant="secondary"
                    isDisabled={isPending}
                    onPress={() => runAction(action)}
                  />
                ))}
              </View>
            </View>
          ))}
        </Sheet>
      )}
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    paddingHorizontal: 2,
    paddingVertical: spacing.lg,
    borderTopLeftRadius: spacing.sm,
    borderBottomLeftRadius: spacing.sm,
    backgroundColor: colors.shade,
  },
});
