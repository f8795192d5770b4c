import { type Match, MAX_GOAL_COUNT, TEAM_SIDE_LABELS, teamSideSchema } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';

import { useUpdateMatch } from '../../hooks';

type Props = { match: Match };

export function ScoreSection({ match }: Props): ReactNode {
  const [score, setScore] = useState(match.score ?? { home: 0, away: 0 });
  const { mutate: updateMatch, isPending } = useUpdateMatch(match.id);
  const teams = { home: match.homeTeam, away: match.awayTeam };
  const isSaved = score.home === match.score?.home && score.away === match.score.away;

  return (
    <Section title="Score">
      <RowGroup>
        {teamSideSchema.options.map((side) => {
          const team = teams[side];
          return (
            team && (
              <Row
                key={side}
                title={team.name}
                subtitle={TEAM_SIDE_LABELS[side]}
                action={
                  <Stepper
                    label={`${team.name} goals`}
                    value={score[side]}
                    min={0}
                    max={MAX_GOAL_COUNT}
                    onChange={(goalCount) => setScore({ ...score, [side]: goalCount })}
                  />
                }
              />
            )
          );
        })}
      </RowGroup>
      <Button
        label={isSaved ? 'Score saved' : 'Save score'}
        isDisabled={isSaved}
        isLoading={isPending}
        onPress={() => updateMatch({ score })}
      />
    </Section>
  );
}
