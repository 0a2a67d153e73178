import camera from '@iconify-icons/fluent-emoji-flat/camera';
import microphone from '@iconify-icons/fluent-emoji-flat/studio-microphone';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { IllustrationTile } from '@/components/Illustration';
import { ListenButton } from '@/components/ListenButton';
import { useAppLanguage } from '@/i18n/i18n';
import { requireParent } from '@/modules/passcode/data/gate';
import type { PermissionState } from '@/services/permission';
import { useServices } from '@/services/services';

const ILLUSTRATIONS = { microphone, camera };

interface PermissionGuard {
  /** Runs `action` if the permission is granted; otherwise explains it and offers the gate. */
  runWithPermission: (action: () => void) => void;
  dialog: ReactNode;
}

interface BlockedAction {
  state: Exclude<PermissionState, 'granted'>;
  action: () => void;
}

export function usePermissionGuard(kind: keyof typeof ILLUSTRATIONS): PermissionGuard {
  const { t } = useTranslation();
  const language = useAppLanguage();
  const services = useServices();
  const service = kind === 'camera' ? services.camera : services.recognition;
  const [blockedAction, setBlockedAction] = useState<BlockedAction | null>(null);

  const { mutate: checkPermission } = useMutation({
    async mutationFn({ action, shouldRequest }: { action: () => void; shouldRequest: boolean }) {
      const state = await (shouldRequest ? service.requestPermission() : service.getPermission());
      if (state === 'granted') {
        action();
      } else {
        setBlockedAction({ state, action });
      }
    },
  });

  const close = (): void => setBlockedAction(null);

  function askParent({ state, action }: BlockedAction): void {
    close();
    requireParent({
      reason: 'permission',
      onUnlock: () =>
        state === 'denied'
          ? void services.linking.openSystemSettings()
          : checkPermission({ action, shouldRequest: true }),
    });
  }

  function renderDialog(blocked: BlockedAction): ReactNode {
    const message = t(`voice.permission.${kind}.${blocked.state}`);
    return (
      <Dialog
        title={t(`voice.permission.${kind}.title`)}
        message={message}
        picture={<IllustrationTile source={ILLUSTRATIONS[kind]} size={88} tint="blue" />}
        onClose={close}
      >
        <ListenButton text={message} language={language} />
        <Button
          label={t(
            blocked.state === 'denied' ? 'voice.permission.openSettings' : 'common.askParent'
          )}
          onPress={() => askParent(blocked)}
        />
        <Button variant="plain" label={t('voice.typeInstead')} onPress={close} />
      </Dialog>
    );
  }

  return {
    runWithPermission: (action) => checkPermission({ action, shouldRequest: false }),
    dialog: blockedAction && renderDialog(blockedAction),
  };
}
