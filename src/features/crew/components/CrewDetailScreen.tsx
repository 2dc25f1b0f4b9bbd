import { byId } from '@/domain/changes/lists';
import { hasInvalidPhone } from '@/domain/crew';
import { sportOf } from '@/domain/sports';
import { pluralize } from '@/domain/wording';
import { DeleteButton } from '@/shared/components/feedback/DeleteButton';
import { EmptyLine } from '@/shared/components/feedback/EmptyLine';
import { Notice } from '@/shared/components/feedback/Notice';
import { GameList } from '@/shared/components/game/GameList';
import { GoneScreen, Screen } from '@/shared/components/layout/Screen';
import { Card } from '@/shared/components/ui/Card';
import { Fact } from '@/shared/components/ui/Fact';
import { IconButton } from '@/shared/components/ui/IconButton';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import type { ScreenProps } from '@/shared/config/routes';
import { useBalances } from '@/state/balances';
import { deleteCrewMember } from '@/state/actions/crew';
import { useRecords } from '@/state/recordsStore';

export function CrewDetailScreen({ navigation, route }: ScreenProps<'CrewDetail'>) {
  const { memberId } = route.params;
  const member = useRecords(({ crew }) => byId(crew, memberId));
  const together = useBalances()
    .filter(({ game }) => game.crewIds.includes(memberId))
    .reverse();
  if (!member) return <GoneScreen what="crew member" />;

  const header = (
    <>
      <Card>
        <Fact name="Phone" value={member.phoneText || 'None'} />
        <Fact name="Certification" value={member.level} />
        <Fact name="Sports" value={member.sports.map((sport) => sportOf(sport).name).join(', ')} />
        <Fact name="Notes" value={member.notes} />
      </Card>
      {hasInvalidPhone(member) && (
        <Notice kind="warning" message="This is not a valid phone number. It is kept as you entered it." />
      )}
      <DeleteButton
        what="crew member"
        consequence={`${member.name} will be removed from ${pluralize(together.length, 'game')}. The games are kept.`}
        onDelete={() => {
          navigation.goBack();
          deleteCrewMember(memberId);
        }}
      />
      <SectionHeading title="Games together" note={String(together.length)} />
    </>
  );

  return (
    <Screen
      title={member.name}
      action={
        <IconButton
          outlined
          label="Edit"
          icon="create-outline"
          onPress={() => navigation.navigate('CrewEditor', { memberId })}
        />
      }
    >
      <GameList
        balances={together}
        header={header}
        empty={<EmptyLine text="None yet. Pick your crew in a game’s editor." />}
      />
    </Screen>
  );
}
