import type { IconName } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: IconName;
}
