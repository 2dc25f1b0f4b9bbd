import { useState } from 'react';
import { View } from 'react-native';
import { centsText, rateText } from '@/domain/numberText';
import { Sheet } from '../layout/Sheet';
import { useSheet } from '../layout/useSheet';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const HIGHEST_LIKELY_CENTS = 500;

interface Question {
  rateCents: number;
  currency: string;
  onAnswer: (rateCents: number) => void;
}

function RateSheet({ rateCents, currency, onAnswer, onClosed }: Question & { onClosed: () => void }) {
  const sheet = useSheet(onClosed);
  // 72.5 was read as 7,250 cents. A rate is kept to a tenth of a cent.
  const asCents = Math.round(rateCents / 10) / 10;
  const answer = (meant: number) => () => sheet.close(() => onAnswer(meant));
  return (
    <Sheet
      control={sheet}
      title={`Did you mean ${asCents} cents?`}
      icon="help-outline"
      tone="yellow"
      footer={
        <View className="flex-row gap-3">
          <Button
            grow
            variant="secondary"
            label={`Keep ${rateText(rateCents)}`}
            onPress={answer(rateCents)}
          />
          <Button grow label={`Use ${rateText(asCents)}`} onPress={answer(asCents)} />
        </View>
      }
    >
      <Text tone="muted">
        {`At ${rateText(rateCents)} ${currency} a mile, 10 miles are ${centsText(rateCents * 10)} ${currency}.`}
      </Text>
    </Sheet>
  );
}

/** Asks whether a newly typed rate above 5.00 was meant in cents. Render `rateSheet`. */
export function useRateQuestion(savedRateCents: number) {
  const [asked, setAsked] = useState<Question>();

  function checkRate(question: Question) {
    const { rateCents, onAnswer } = question;
    if (rateCents > HIGHEST_LIKELY_CENTS && rateCents !== savedRateCents) setAsked(question);
    else onAnswer(rateCents);
  }

  return { checkRate, rateSheet: asked && <RateSheet {...asked} onClosed={() => setAsked(undefined)} /> };
}
