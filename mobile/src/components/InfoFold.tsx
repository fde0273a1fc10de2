import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** An optional explanation, folded behind its question. */
export function InfoFold({ title, children }: { title: string; children: string }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <View className="px-3.5">
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="min-h-11 flex-row items-center gap-1.5 active:opacity-60"
      >
        <Icon name={open ? 'information-circle' : 'information-circle-outline'} tone="accent" size={18} />
        <AppText variant="label" tone="accent" className="shrink">
          {title}
        </AppText>
      </Pressable>
      {open && (
        <AppText variant="note" className="pb-2">
          {children}
        </AppText>
      )}
    </View>
  );
}
