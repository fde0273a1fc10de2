import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';

export type AppearanceChoice = 'system' | 'light' | 'dark';

const STORAGE_KEY = 'appearance';
const listeners = new Set<() => void>();
let current: AppearanceChoice = 'system';

function publish(choice: AppearanceChoice): void {
  current = choice;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export async function restoreAppearance(): Promise<void> {
  const stored = await AsyncStorage.getItem(STORAGE_KEY);
  if (stored === 'light' || stored === 'dark') publish(stored);
}

/** Applies at once, and rejects when the choice could not be kept for the next launch. */
export async function chooseAppearance(choice: AppearanceChoice): Promise<void> {
  publish(choice);
  await AsyncStorage.setItem(STORAGE_KEY, choice);
}

export function useAppearanceChoice(): AppearanceChoice {
  return useSyncExternalStore(subscribe, () => current);
}
