import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { goBack } from '@/components/navigation';

import { GateFlow } from './GateFlow';
import { approveGateRequest, getGateRequest, settleGateRequest } from '../data/gate';

/** The gate of `requireParent`. A link to it has no request, and opens Home. */
export function GateScreen(): ReactElement {
  const [request] = useState(getGateRequest);

  // The action runs on unmount, once the screen that requested it is on top again.
  useEffect(() => settleGateRequest, []);

  function handleUnlock(): void {
    approveGateRequest();
    goBack();
  }

  return request ? (
    <GateFlow reason={request.reason} onUnlock={handleUnlock} onClose={goBack} />
  ) : (
    <Redirect href="/" />
  );
}
