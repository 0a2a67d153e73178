import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { MaxFontScaleContext } from '@/components/font-scale';
import { goBack } from '@/components/navigation';
import { requireParent } from '@/modules/passcode/data/gate';
import { useActiveThemeId } from '@/modules/premium/data/entitlement.queries';
import { ThemeSwatches } from '@/modules/premium/ui/ThemeSwatches';
import { useProfile } from '@/modules/profile/data/profile.queries';
import { spacing, type ThemeId } from '@/theme/tokens';

import { CaptureFrame } from './CaptureFrame';
import { ShareCard } from './ShareCard';
import { useShareContent } from '../data/open-share-card';
import { useShareView } from '../data/share-view.mutations';

export function ShareScreen(): ReactElement {
  const { t } = useTranslation();
  const content = useShareContent();
  const { shareWithoutPasscode } = useProfile();
  const activeThemeId = useActiveThemeId();
  const [selectedThemeId, setSelectedThemeId] = useState<ThemeId>();
  const cardRef = useRef<View>(null);
  const share = useShareView(cardRef);

  const themeId = selectedThemeId ?? activeThemeId;
  const header = <ScreenHeader title={t('sharing.title')} />;

  function handleShare(): void {
    if (shareWithoutPasscode) {
      share.mutate();
    } else {
      requireParent({ reason: 'share', onUnlock: () => share.mutate() });
    }
  }

  if (!content) {
    return (
      <Screen header={header}>
        <StateView title={t('sharing.empty.title')} message={t('sharing.empty.message')}>
          <Button label={t('sharing.empty.action')} onPress={goBack} />
        </StateView>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          {share.isError && <ErrorText message={t('sharing.failed')} />}
          <Button
            label={t('sharing.share')}
            icon={Share2}
            isBusy={share.isPending}
            onPress={handleShare}
          />
        </>
      }
    >
      <View style={styles.preview}>
        <CaptureFrame ref={cardRef}>
          {/* The card is an image for other people, so it ignores this device's text size. */}
          <MaxFontScaleContext value={1}>
            <ShareCard content={content} themeId={themeId} />
          </MaxFontScaleContext>
        </CaptureFrame>
        <ThemeSwatches value={themeId} onChange={setSelectedThemeId} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
