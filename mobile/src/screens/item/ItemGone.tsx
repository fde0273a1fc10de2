import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyNotice, Page } from '../../components';

export function ItemGone(): ReactElement {
  const navigation = useNavigation();
  return (
    <Page>
      <EmptyNotice
        icon="calendar-outline"
        title="No longer on the calendar"
        message="It has been deleted or has moved to another date."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Page>
  );
}
