import type { Option } from '../../components';

export const DRAIN_OPTIONS: Option<number>[] = ['None', 'Light', 'Tiring', 'Heavy'].map((label, value) => ({
  value,
  label,
}));
