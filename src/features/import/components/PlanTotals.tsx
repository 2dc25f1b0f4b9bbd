import { useMemo } from 'react';
import type { ImportPlan } from '@/domain/changes/imports';
import { Fact } from '@/shared/components/ui/Fact';
import { useMoney } from '@/shared/hooks/useMoney';
import { useRecords } from '@/state/recordsStore';
import { totalsOfPlan } from '../utils/plan';

export function PlanTotals({ plan }: { plan: ImportPlan }) {
  const money = useMoney();
  const records = useRecords();
  const totals = useMemo(() => totalsOfPlan(plan, records), [plan, records]);
  return (
    <>
      <Fact name="Games" value={String(totals.games)} />
      <Fact name="Fees earned" value={money(totals.earned)} />
      <Fact name="Paid" value={money(totals.paid)} tone="green" />
      <Fact name="Still owed" value={money(totals.outstanding)} tone="yellow" />
      {totals.overpaid > 0 && <Fact name="Overpaid" value={money(totals.overpaid)} tone="cyan" />}
      {totals.upcoming > 0 && <Fact name="Fees upcoming" value={money(totals.upcoming)} />}
    </>
  );
}
