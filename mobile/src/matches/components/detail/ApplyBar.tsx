import {
  type ActionPermission,
  type ApplicationKind,
  getApplicationDeadline,
  getSlotLabel,
  type MatchDetail,
  type Slot,
} from '@nearpost/domain';
import type { ReactNode } from 'react';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { useClientId } from '@/lib/useClientId';

import { useCreateApplication } from '../../hooks';
import { formatStartDateTime } from '../../labels';
import { ActionHint } from '../ActionHint';
import { OverlapBanner } from './OverlapBanner';

type ApplyOption = { kind: ApplicationKind; label: string; permission: ActionPermission; slotId?: string };

type Props = { match: MatchDetail; selectedSlot: Slot | undefined };

function getPlayerOption({ type, sport, actions }: MatchDetail, slot: Slot | undefined): ApplyOption {
  const option: ApplyOption =
    type === 'team'
      ? { kind: 'mercenary', label: 'Apply as a mercenary', permission: actions.applyAsMercenary }
      : { kind: 'general', label: 'Apply to play', permission: actions.applyAsPlayer };
  // Without a slot, a general application can take whichever one is left.
  if (!slot || (type === 'general' && slot.position === 'ANY')) return option;
  return { ...option, label: `Apply as ${getSlotLabel(slot, sport).toLowerCase()}`, slotId: slot.id };
}

/** A leader is offered the team application first, and a slot only if one can be applied for. */
function listApplyOptions(match: MatchDetail, slot: Slot | undefined): [ApplyOption, ...ApplyOption[]] {
  const playerOption = getPlayerOption(match, slot);
  const { ledTeam } = match.viewer;
  const permission = match.actions.applyAsTeam;
  if (!ledTeam || match.awayTeam || permission.availability === 'hidden') return [playerOption];

  const teamOption: ApplyOption = { kind: 'team', label: `Apply with ${ledTeam.name}`, permission };
  return slot ? [teamOption, playerOption] : [teamOption];
}

function describeDeadline(match: MatchDetail): string {
  const deadline = getApplicationDeadline(match).toISOString();
  return `Applications close ${formatStartDateTime({ startAt: deadline, stadium: match.stadium })}`;
}

export function ApplyBar({ match, selectedSlot }: Props): ReactNode {
  const { id } = useClientId();
  const { mutate: createApplication, isPending, variables } = useCreateApplication();
  const options = listApplyOptions(match, selectedSlot);
  const mainPermission = options[0].permission;

  return (
    <BottomBar>
      {mainPermission.availability === 'enabled' && <OverlapBanner match={match} />}
      <ActionHint
        text={mainPermission.availability === 'enabled' ? describeDeadline(match) : mainPermission.message}
      />
      {options.map(({ kind, label, permission, slotId }, index) => (
        <Button
          key={kind}
          label={label}
          variant={index === 0 ? 'primary' : 'secondary'}
          size={index === 0 ? 'large' : 'small'}
          isDisabled={permission.availability !== 'enabled' || (isPending && variables.kind !== kind)}
          isLoading={isPending && variables.kind === kind}
          onPress={() => createApplication({ id, matchId: match.id, kind, slotId })}
        />
      ))}
    </BottomBar>
  );
}
