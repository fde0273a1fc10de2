import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyNotice, Page } from '../../components';

export function TaskGone(): ReactElement {
  const navigation = useNavigation();
  return (
    <Page>
      <EmptyNotice
        icon="checkmark-circle-outline"
        title="This task is not here"
        message="It has been deleted, or is now someone else’s."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Page>
  );
}
