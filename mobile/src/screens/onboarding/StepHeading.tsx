import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components';

export function StepHeading({
  step,
  title,
  children,
}: {
  step: 1 | 2;
  title: string;
  children: string;
}): ReactElement {
  return (
    <View className="gap-1 pb-1 pt-4">
      <AppText variant="label" tone="accent">
        Step {step} of 2
      </AppText>
      <AppText role="heading" aria-level={1} variant="display">
        {title}
      </AppText>
      <AppText variant="plain" tone="muted">
        {children}
      </AppText>
    </View>
  );
}
