import camera from '@iconify-icons/fluent-emoji-flat/camera';
import microphone from '@iconify-icons/fluent-emoji-flat/studio-microphone';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { requireParent } from '@/modules/passcode/data/gate';
import type { PermissionState } from '@/services/permission';
import { useServices } from '@/services/services';

import { AskParentDialog } from '../AskParentDialog';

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

  function askParent({ state, action }: BlockedAction): void {
    requireParent({
      reason: 'permission',
      onUnlock: () =>
        state === 'denied'
          ? void services.linking.openSystemSettings()
          : checkPermission({ action, shouldRequest: true }),
    });
  }

  function renderDialog(blocked: BlockedAction): ReactNode {
    return (
      <AskParentDialog
        illustration={ILLUSTRATIONS[kind]}
        title={t(`voice.permission.${kind}.title`)}
        message={t(`voice.permission.${kind}.${blocked.state}`)}
        confirmLabel={t(
          blocked.state === 'denied' ? 'voice.permission.openSettings' : 'common.askParent'
        )}
        closeLabel={t('voice.typeInstead')}
        onConfirm={() => askParent(blocked)}
        onClose={() => setBlockedAction(null)}
      />
    );
  }

  return {
    runWithPermission: (action) => checkPermission({ action, shouldRequest: false }),
    dialog: blockedAction && renderDialog(blockedAction),
  };
}
