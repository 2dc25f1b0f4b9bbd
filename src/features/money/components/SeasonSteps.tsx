import type { Totals } from '@/domain/totals';
import { Card } from '@/shared/components/ui/Card';
import { Fact } from '@/shared/components/ui/Fact';
import { Text } from '@/shared/components/ui/Text';
import { useMoney } from '@/shared/hooks/useMoney';

type Step = [name: string, cents: number];

/** Shows nothing when there is no step between the two figures. */
function Steps({ title, from, steps, to }: { title: string; from: Step; steps: Step[]; to: Step }) {
  const money = useMoney();
  const taken = steps.filter(([, cents]) => cents > 0);
  if (taken.length === 0) return null;
  return (
    <Card>
      <Text variant="cardTitle">{title}</Text>
      {[from, ...taken, to].map(([name, cents]) => (
        <Fact key={name} name={name} value={money(cents)} />
      ))}
    </Card>
  );
}

export function SeasonSteps({ totals }: { totals: Totals }) {
  return (
    <>
      <Steps
        title="From fees to earned"
        from={['Fees of games played', totals.fees]}
        steps={[
          ['+ Travel', totals.travel],
          ['+ Bonuses', totals.bonus],
          ['− Deductions', totals.deductions],
          ['− Written off', totals.writeOffs],
          ['+ Paid for canceled games', totals.paidForCanceled],
        ]}
        to={['= Earned', totals.earned]}
      />
      <Steps
        title="From earned to outstanding"
        from={['Earned minus paid', totals.earned - totals.paid]}
        steps={[
          ['+ Overpaid', totals.overpaid],
          ['+ Paid ahead of the game', totals.paidAhead],
          ['+ Still due on those games', totals.owedAhead],
          ['+ Cancellation fees not paid yet', totals.owedForCanceled],
        ]}
        to={['= Outstanding', totals.outstanding]}
      />
    </>
  );
}
