import { useHeaderHeight } from '@react-navigation/elements';
import type { ReactElement } from 'react';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import { Box, Page, PAGE_COLUMN } from '../../components';
import { vibrate } from '../../platform/haptics';
import { KeyboardAvoidingView } from '../../platform/keyboard';
import type { StepListProps } from './stepListProps';

function DraggableStep({
  index,
  renderStep,
}: Pick<StepListProps, 'renderStep'> & { index: number }): ReactElement {
  const drag = useReorderableDrag();
  const startDrag = (): void => {
    vibrate('lift');
    drag();
  };
  return <Box className={`${PAGE_COLUMN} px-4 pb-2`}>{renderStep(index, startDrag)}</Box>;
}

export function StepList({ fields, above, below, footer, renderStep, onMove }: StepListProps): ReactElement {
  return (
    <Page scroll={false} footer={footer}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={useHeaderHeight()} style={{ flex: 1 }}>
        <ReorderableList
          data={fields}
          keyExtractor={({ key }) => key}
          renderItem={({ index }) => <DraggableStep index={index} renderStep={renderStep} />}
          onReorder={({ from, to }) => onMove(from, to)}
          initialNumToRender={fields.length}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={<Box className={`${PAGE_COLUMN} px-4 pb-4 pt-2`}>{above}</Box>}
          ListFooterComponent={<Box className={`${PAGE_COLUMN} px-4 pb-8 pt-2`}>{below}</Box>}
        />
      </KeyboardAvoidingView>
    </Page>
  );
}
