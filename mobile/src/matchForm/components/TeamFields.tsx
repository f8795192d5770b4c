import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Crest } from '@/components/ui/Crest';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { TeamPickerSheet, useMyTeams } from '@/teams';

import type { MatchForm } from '../formSchema';
import { useLedTeam } from '../hooks';

type Props = { form: MatchForm };

export function TeamFields({ form }: Props): ReactNode {
  const navigation = useNavigation();
  const [sport, invitedTeam] = useWatch({ control: form.control, name: ['sport', 'invitedTeam'] });
  const teamsQuery = useMyTeams();
  const homeTeam = useLedTeam(sport);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (!teamsQuery.data) return <QueryFallback query={teamsQuery} />;
  if (!homeTeam) {
    const memberTeam = teamsQuery.data.find((team) => team.sport === sport);
    return memberTeam ? (
      <Banner icon="shield-outline" message={`Only the leader of ${memberTeam.name} can post its matches.`} />
    ) : (
      <>
        <Banner icon="shield-outline" message={`Lead a ${sport} team to post a team match.`} />
        <Button
          label="Create a team"
          variant="secondary"
          onPress={() => navigation.navigate('CreateTeam', { sport })}
        />
      </>
    );
  }

  return (
    <Field label="Teams">
      <RowGroup>
        <Row leading={<Crest team={homeTeam} />} title={homeTeam.name} subtitle="Home · your team" />
        {invitedTeam ? (
          <Row
            leading={<Crest team={invitedTeam} />}
            title={invitedTeam.name}
            subtitle="Away · invited when you post"
            action={
              <IconButton
                variant="plain"
                icon="close-circle"
                label="Remove the invitation"
                onPress={() => form.setValue('invitedTeam', null)}
              />
            }
          />
        ) : (
          <Row
            icon="paper-plane-outline"
            title="Invite an opponent"
            subtitle="Optional. Any team can apply."
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </RowGroup>
      {isPickerOpen && (
        <TeamPickerSheet
          sport={sport}
          onSelect={(team) => form.setValue('invitedTeam', team)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
