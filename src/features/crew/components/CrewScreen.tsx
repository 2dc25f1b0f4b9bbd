import { byName, hasInvalidPhone } from '@/domain/crew';
import { joinWithDots } from '@/domain/wording';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { List } from '@/shared/components/layout/List';
import { Screen } from '@/shared/components/layout/Screen';
import { FloatingAdd } from '@/shared/components/ui/FloatingAdd';
import { Row } from '@/shared/components/ui/Row';
import type { ScreenProps } from '@/shared/config/routes';
import { useRecords } from '@/state/recordsStore';

export function CrewScreen({ navigation }: ScreenProps<'Crew'>) {
  const members = byName(useRecords(({ crew }) => crew));
  return (
    <Screen title="Crew">
      <List
        items={members}
        keyOf={({ id }) => id}
        empty={
          <EmptyState
            icon="people-outline"
            title="No crew yet"
            advice="Tap + to add the officials you work with."
          />
        }
        renderRow={(member) => (
          <Row
            icon="person-outline"
            title={member.name}
            details={[
              joinWithDots(member.level, member.phoneText, hasInvalidPhone(member) && 'Not a valid number'),
            ]}
            onPress={() => navigation.navigate('CrewDetail', { memberId: member.id })}
          />
        )}
      />
      <FloatingAdd label="Add crew member" onPress={() => navigation.navigate('CrewEditor')} />
    </Screen>
  );
}
