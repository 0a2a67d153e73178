import type { ReactElement } from 'react';

import { useHasLargeText } from '@/components/use-is-narrow';

import { PlanList } from './PlanList';
import { PlanTable } from './PlanTable';

export function PlanComparison(): ReactElement {
  return useHasLargeText() ? <PlanList /> : <PlanTable />;
}
