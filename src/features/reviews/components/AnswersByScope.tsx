import type { ReactNode } from 'react';
import { View } from 'react-native';
import { REVIEW_SCOPES, type Answer, type ReviewScope } from '@/domain/records';
import { Card } from '@/shared/components/ui/Card';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';

const HEADINGS: Record<ReviewScope, string> = { position: 'Your position', crew: 'Your crew' };

interface Props {
  answers: Answer[];
  children: (answer: Answer) => ReactNode;
}

export function AnswersByScope({ answers, children }: Props) {
  return REVIEW_SCOPES.map((scope) => (
    <View key={scope} className="gap-2">
      <SectionHeading title={HEADINGS[scope]} />
      {answers.map(
        (answer) => answer.scope === scope && <Card key={answer.questionId}>{children(answer)}</Card>,
      )}
    </View>
  ));
}
