import { type ApplicationDetail, getSlotLabel, type Sport } from '@nearpost/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';

type Props = {
  applications: ApplicationDetail[];
  sport: Sport;
  /** Returns a keyed row. */
  renderRow(application: ApplicationDetail): ReactElement;
};

/** Lists applications under the slot that they are for, so that competing applicants are adjacent. */
export function ApplicationGroups({ applications, sport, renderRow }: Props): ReactNode {
  const getTitle = (application: ApplicationDetail): string =>
    application.kind === 'team' ? 'Opponent' : getSlotLabel(application, sport);
  const titles = [...new Set(applications.map(getTitle))];

  return titles.map((title, index) => (
    <View key={title}>
      {index > 0 && <Divider />}
      <Text role="heading" variant="caption" weight="semibold" color="muted" className="pt-2.5">
        {title}
      </Text>
      {applications.filter((application) => getTitle(application) === title).map(renderRow)}
    </View>
  ));
}
