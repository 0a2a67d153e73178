import type { ReactElement } from 'react';

import { PlanList } from './PlanList';
import { PlanTable } from './PlanTable';

import { useHasLargeText } from '@/components/use-is-narrow';

export function PlanComparison(): ReactElement {
  return useHasLargeText() ? <PlanList /> : <PlanTable />;
}
