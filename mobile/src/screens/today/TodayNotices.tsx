import { memo, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { TomorrowCard } from '../family/TomorrowCard';
import { AskedOfYou } from '../duties/AskedOfYou';
import { RepairCard } from '../tasks/RepairCard';
import { LearnedTimeOffer } from '../trip/LearnedTimeOffer';
import { UpNextCard } from '../upNext/UpNextCard';
import { PermissionBanner } from '../calendars/PermissionBanner';

/** Up Next and whatever else needs a look, the most pressing first. They scroll before they crowd the timeline out. */
export const TodayNotices = memo(function TodayNotices(): ReactElement {
  return (
    <ScrollView
      className="max-h-[55%] shrink-0 grow-0"
      contentContainerClassName="gap-1.5 px-4 pb-1.5 pt-1"
      alwaysBounceVertical={false}
    >
      <UpNextCard />
      <AskedOfYou />
      <RepairCard />
      <TomorrowCard />
      <PermissionBanner />
      <LearnedTimeOffer />
    </ScrollView>
  );
});
