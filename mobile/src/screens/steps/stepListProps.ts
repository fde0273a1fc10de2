import type { ReactElement, ReactNode } from 'react';
import type { StepField } from './stepsForm';

export interface StepListProps {
  fields: StepField[];
  above: ReactElement;
  below: ReactElement;
  footer: ReactNode;
  /** `startDrag` is given where rows can be dragged. */
  renderStep: (index: number, startDrag?: () => void) => ReactElement;
  onMove: (from: number, to: number) => void;
}
