import type { Database } from '@/database/database';
import type { Language } from '@/domain/enums';
import { getProfile } from '@/modules/profile/data/profile.queries';
import type { Services } from '@/services/services';
import { subDays } from 'date-fns/subDays';

import blackPhoto from '../fakes/black-photo.json';
import { createSampleProfile } from '../profiles';
import { insertSampleHistory, SAMPLE_HISTORY_DAY_COUNT } from '../sample-history';
import { fakeBilling, fakeCamera, fakeRecognition } from '../services';

export interface DevContext {
  database: Database;
  services: Services;
  language: Language;
}

type DevAction = (context: DevContext) => unknown;

async function loadSampleProfile({ database, services, language }: DevContext): Promise<void> {
  const now = new Date();
  await database.erase();
  await createSampleProfile(database, services.secureStore, {
    createdAt: subDays(now, SAMPLE_HISTORY_DAY_COUNT),
  });
  await database.transact((transaction) => insertSampleHistory(transaction, language, now));
}

function createNewProfileAction(ageBracket: '5-7' | '8-10' | '11-13'): DevAction {
  return async ({ database, services }) => {
    await database.erase();
    await createSampleProfile(database, services.secureStore, { ageBracket });
  };
}

async function resetQuota({ database, services }: DevContext): Promise<void> {
  const { installId } = await database.read(getProfile);
  await fetch(`${services.apiUrl}/dev/quota`, {
    method: 'DELETE',
    headers: { 'X-Install-Id': installId },
  });
}

/** The dev menu's buttons, by section and label. */
export const DEV_ACTIONS: Record<string, Record<string, DevAction>> = {
  'Profile (replaces all data)': {
    'Sample profile': loadSampleProfile,
    'New profile 5-7': createNewProfileAction('5-7'),
    'New profile 8-10': createNewProfileAction('8-10'),
    'New profile 11-13': createNewProfileAction('11-13'),
  },
  Plan: {
    'Grant Premium': () => fakeBilling.setPremium(true),
    'Revoke Premium': () => fakeBilling.setPremium(false),
    'Reset quota': resetQuota,
  },
  'Next purchase': {
    'Purchase succeeds': () => (fakeBilling.nextPurchaseResult = 'success'),
    'Purchase is cancelled': () => (fakeBilling.nextPurchaseResult = 'cancelled'),
    'Purchase is pending': () => (fakeBilling.nextPurchaseResult = 'pending'),
    'Purchase fails': () => (fakeBilling.nextPurchaseResult = 'error'),
    'Store unreachable': () => (fakeBilling.isReachable = false),
    'Store slow': () => (fakeBilling.latencyMs = 10_000),
  },
  'Fake microphone and camera': {
    'Microphone not asked': () => (fakeRecognition.permission = 'undetermined'),
    'Microphone denied': () => (fakeRecognition.permission = 'denied'),
    'Hear nothing': () => (fakeRecognition.words = { en: [], es: [], zh: [] }),
    'Speech model missing': () => (fakeRecognition.availability = 'modelMissing'),
    'Recognition unsupported': () => (fakeRecognition.availability = 'unsupported'),
    'Camera not asked': () => (fakeCamera.permission = 'undetermined'),
    'Camera denied': () => (fakeCamera.permission = 'denied'),
    'Photo is rejected': () => (fakeCamera.photo = blackPhoto.base64),
  },
};
