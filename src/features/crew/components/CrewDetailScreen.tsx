import type { GameBalance } from '@/domain/balances';
import { byId } from '@/domain/changes/lists';
import { gamesWith, hasInvalidPhone } from '@/domain/crew';
import { sportOf } from '@/domain/sports';
import { pluralize } from '@/domain/wording';
import { DeleteButton } from '@/shared/components/feedback/DeleteButton';
import { EmptyLine } from '@/shared/components/feedback/EmptyLine';
import { Notice } from '@/shared/components/feedback/Notice';
import { GameRow } from '@/shared/components/game/GameRow';
import { List } from '@/shared/components/layout/List';
import { GoneScreen, Screen } from '@/shared/components/layout/Screen';
import { Card } from '@/shared/components/ui/Card';
import { Fact } from '@/shared/components/ui/Fact';
import { IconButton } from '@/shared/components/ui/IconButton';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import type { ScreenProps } from '@/shared/config/routes';
import { useLeaveWhenGone } from '@/shared/hooks/useLeaveWhenGone';
import { useBalances } from '@/state/balances';
import { deleteCrewMember } from '@/state/actions/crew';
import { useRecords } from '@/state/recordsStore';

export function CrewDetailScreen({ navigation, route }: ScreenProps<'CrewDetail'>) {
  const { memberId } = route.params;
  const member = useRecords(({ crew }) => byId(crew, memberId));
  const { listedOn, ahead, worked } = gamesWith(useBalances(), memberId);
  useLeaveWhenGone(member);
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
        <Notice variant="warning" message="This is not a valid phone number. It is kept as you entered it." />
      )}
      <DeleteButton
        what="crew member"
        consequence={`${member.name} will be removed from ${pluralize(listedOn, 'game')}. The games are kept.`}
        onDelete={() => deleteCrewMember(memberId)}
      />
    </>
  );
  const section = (title: string, games: GameBalance[]) =>
    games.length > 0 ? [{ title, note: String(games.length) }, ...games] : [];
  const entries = [...section('Not played yet', ahead), ...section('Games together', worked)];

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
      <List
        items={entries}
        keyOf={(entry) => ('game' in entry ? entry.game.id : entry.title)}
        renderRow={(entry) =>
          'game' in entry ? <GameRow gameBalance={entry} showsYear /> : <SectionHeading {...entry} />
        }
        header={header}
        empty={<EmptyLine text="No games together yet. Pick your crew in a game’s editor." />}
      />
    </Screen>
  );
}
