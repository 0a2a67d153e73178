import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useDatabase } from '@/database/hooks';
import { useIsPremium } from '@/modules/premium/data/entitlement.queries';
import { useServices } from '@/services/services';
import { showToast } from '@/state/toast';

import { attachPhoto } from '../../data/camera-draft';
import { useChat } from '../chat-context';
import { usePermissionGuard } from '../permission/use-permission-guard';

export function CameraButton(): ReactElement {
  const { t } = useTranslation();
  const { reference, openOverlay } = useChat();
  const database = useDatabase();
  const { camera } = useServices();
  const isPremium = useIsPremium();
  const { runWithPermission, dialog } = usePermissionGuard('camera');
  const { mutate: takePhoto, isPending } = useMutation({
    mutationFn: () => attachPhoto(database, camera, reference),
    meta: { showsOwnError: true },
    onError: () => showToast(t('chat.photo.failed')),
  });
  return (
    <>
      <IconButton
        icon={Camera}
        label={t('chat.composer.takePhoto')}
        isDisabled={isPending}
        onPress={() =>
          isPremium ? runWithPermission(takePhoto) : openOverlay({ kind: 'photoLocked' })
        }
      />
      {dialog}
    </>
  );
}
