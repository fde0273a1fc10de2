import { PRO_FEATURES, type ProFeature } from '@family-calendar/shared/model';
import type { ReactElement } from 'react';
import { AppText, Box, Icon, Panel, type IconName } from '../../components';

const ICONS: Record<ProFeature, IconName> = {
  slots: 'sparkles-outline',
  family: 'people-outline',
  deepTravel: 'car-outline',
  breakDown: 'footsteps-outline',
  voice: 'mic-outline',
  checklists: 'list-outline',
  moreCalendars: 'calendar-outline',
};

/** The feature that the user came for is first. */
export function Benefits({ wanted }: { wanted?: ProFeature }): ReactElement {
  const features = (Object.keys(PRO_FEATURES) as ProFeature[]).sort(
    (a, b) => Number(b === wanted) - Number(a === wanted),
  );
  return (
    <Panel role="list" className="gap-3">
      {features.map((feature) => (
        <Box key={feature} role="listitem" className="flex-row items-center gap-3">
          <Icon name={ICONS[feature]} tone="accent" />
          <AppText variant={feature === wanted ? 'strong' : 'plain'} className="flex-1">
            {PRO_FEATURES[feature]}
          </AppText>
        </Box>
      ))}
    </Panel>
  );
}
