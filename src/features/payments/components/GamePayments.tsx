import { useState } from 'react';
import { View } from 'react-native';
import { compareDates } from '@/domain/calendar';
import type { Payment } from '@/domain/records';
import { joinWithDots, METHOD_NAMES } from '@/domain/wording';
import { EmptyLine } from '@/shared/components/feedback/EmptyLine';
import { Row } from '@/shared/components/ui/Row';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { useMoney } from '@/shared/hooks/useMoney';
import { formatDate } from '@/shared/utils/formatDate';
import { EditPaymentSheet } from './EditPaymentSheet';

export function GamePayments({ payments }: { payments: readonly Payment[] }) {
  const money = useMoney();
  const [editing, setEditing] = useState<Payment>();
  return (
    <View className="gap-2">
      <SectionHeading title="Payments" />
      {[...payments]
        .sort((a, b) => compareDates(a.paidOn, b.paidOn))
        .map((payment) => (
          <Row
            key={payment.id}
            icon="cash-outline"
            tone="green"
            title={METHOD_NAMES[payment.method]}
            details={[joinWithDots(formatDate(payment.paidOn), payment.note)]}
            figure={money(payment.amount)}
            onPress={() => setEditing(payment)}
          />
        ))}
      {payments.length === 0 && <EmptyLine text="Nothing received yet." />}
      {editing && <EditPaymentSheet payment={editing} onClosed={() => setEditing(undefined)} />}
    </View>
  );
}
