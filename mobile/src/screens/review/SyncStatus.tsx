import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { NEEDS_A_CONNECTION } from '../../api/callError';
import { AppText, Icon, Tappable } from '../../components';
import { useSyncStatus } from '../../hooks';
import { formatCount } from '../../lib/format';

/** A quiet count that opens Review. Changes that are simply on their way show nothing. */
export function SyncStatus(): ReactElement | null {
  const navigation = useNavigation();
  const { online, waiting, refused } = useSyncStatus();
  if (online && refused.length === 0) return null;
  const needsReview = refused.length > 0;
  const count = needsReview ? refused.length : waiting;
  const tone = needsReview ? 'warning' : 'muted';
  const label = needsReview
    ? `${formatCount(count, 'change')} to review`
    : `${NEEDS_A_CONNECTION}${count > 0 ? `, ${formatCount(count, 'change')} waiting` : ''}`;
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={() => navigation.navigate('Review')}
      className="h-11 min-w-11 flex-row items-center justify-center gap-1 px-1 active:opacity-60"
    >
      <Icon name={needsReview ? 'alert-circle' : 'cloud-offline-outline'} tone={tone} />
      {count > 0 && (
        <AppText variant="label" tone={tone} fixed>
          {count > 99 ? '99+' : count}
        </AppText>
      )}
    </Tappable>
  );
}
