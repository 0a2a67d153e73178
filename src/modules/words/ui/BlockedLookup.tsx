import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Mascot } from '@/components/mascot/Mascot';
import type { BlockReason, Language } from '@/domain/enums';
import { useNarration } from '@/modules/profile/ui/use-narration';
import { getRedirectText } from '@/modules/safety/logic/redirect-text';
import { BlockedReply } from '@/modules/safety/ui/BlockedReply';
import { SupportPanel } from '@/modules/safety/ui/SupportPanel';

type Props = { blockReason: BlockReason; language: Language };

export function BlockedLookup({ blockReason, language }: Props): ReactElement {
  const [isSupportOpen, setIsSupportOpen] = useState(false);
  useNarration(getRedirectText(blockReason, language), language);
  return (
    <View style={layout.stack}>
      {isSupportOpen ? (
        <SupportPanel language={language} />
      ) : (
        <>
          <View style={styles.mascot}>
            <Mascot pose="caring" size={80} />
          </View>
          <BlockedReply
            blockReason={blockReason}
            language={language}
            onOpenSupport={() => setIsSupportOpen(true)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mascot: { alignItems: 'center' },
});
