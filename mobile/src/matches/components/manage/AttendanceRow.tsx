import { APPLICATION_STATUS_LABELS, type ApplicationDetail, type Sport } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

import { useUpdateApplication } from '../../hooks';
import { getApplicantName } from '../../labels';
import { ApplicantRow } from '../ApplicantRow';

const ATTENDANCE_OPTIONS = [
  { value: 'participated', label: APPLICATION_STATUS_LABELS.participated },
  { value: 'no_show', label: APPLICATION_STATUS_LABELS.no_show },
] as const;

type Props = { application: ApplicationDetail; sport: Sport; isEditable: boolean };

export function AttendanceRow({ application, sport, isEditable }: Props): ReactNode {
  const { mutate: setStatus, isPending, variables } = useUpdateApplication(application.id);
  const status = isPending ? variables : application.status;
  const attendance = ATTENDANCE_OPTIONS.find(({ value }) => value === status)?.value;

  return (
    <ApplicantRow application={application} sport={sport}>
      {isEditable ? (
        <SegmentedControl
          label={`Attendance of ${getApplicantName(application)}`}
          options={ATTENDANCE_OPTIONS}
          value={attendance}
          onChange={(value) => value && setStatus(value)}
          className="grow basis-40"
        />
      ) : (
        <Chip label={APPLICATION_STATUS_LABELS[status]} tone={status === 'no_show' ? 'danger' : 'primary'} />
      )}
    </ApplicantRow>
  );
}
