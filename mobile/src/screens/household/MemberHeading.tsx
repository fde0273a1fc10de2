import type { ReactElement } from 'react';
import { View } from 'react-native';
import { InitialDisc } from '../../components';

export function MemberHeading({ name, colour }: { name: string; colour: string }): ReactElement {
  return (
    <View className="items-center pt-1">
      <InitialDisc name={name} colour={colour} size={72} />
    </View>
  );
}
