import {
  PERSONAL_VALUES,
  TOP_VALUE_COUNT,
  valuesChapterSchema,
  type PersonalValue,
  type ValuesChapter,
} from '@overlap/domain';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';
import { z } from 'zod';
import { FieldAnchor } from '../../../ui/field-anchor.tsx';
import { ErrorText } from '../../../ui/field.tsx';
import { Column } from '../../../ui/layout.tsx';
import { useFormField } from '../../../ui/use-form-field.ts';
import { ChapterForm } from '../chapters/chapter-form.tsx';
import type { ChapterProps } from '../chapters/chapter-screen.tsx';
import { listMoveActions } from '../chapters/move-actions.ts';
import { ReorderableGrid, type AnimatedScrollViewRef } from '../chapters/reorderable-grid.tsx';
import { ValueRow } from './value-row.tsx';
import { applyRanking, toggleTopValue } from './value-selection.ts';

const valuesDraftSchema = valuesChapterSchema.extend({
  topValues: z.array(z.enum(PERSONAL_VALUES)),
});

const DEFAULT_VALUES: ValuesChapter = {
  valueRanking: [...PERSONAL_VALUES],
  topValues: PERSONAL_VALUES.slice(0, TOP_VALUE_COUNT),
};
const MOVE_LABELS = { first: 'Move to the top', previous: 'Move up', next: 'Move down' };

function ValueList({ scrollViewRef }: { scrollViewRef: AnimatedScrollViewRef }): ReactElement {
  const { values: selection, setValues } = useFormikContext<ValuesChapter>();
  const topValues = useFormField<PersonalValue[]>('topValues');
  const setRanking = (ranking: PersonalValue[]): void =>
    void setValues(applyRanking(selection, ranking));
  return (
    <Column gap={8}>
      <ErrorText message={topValues.error} />
      <ReorderableGrid
        items={selection.valueRanking}
        columnCount={1}
        dragDelayMs={0}
        scrollViewRef={scrollViewRef}
        onReorder={setRanking}
        renderItem={({ item: value, index }) => (
          <ValueRow
            value={value}
            rank={index + 1}
            isTopValue={topValues.value.includes(value)}
            moveActions={listMoveActions(selection.valueRanking, value, MOVE_LABELS, setRanking)}
            onToggleTopValue={() => topValues.setValue(toggleTopValue(topValues.value, value))}
          />
        )}
      />
    </Column>
  );
}

export function ValuesForm(props: ChapterProps): ReactElement {
  const scrollViewRef: AnimatedScrollViewRef = useAnimatedRef();
  return (
    <ChapterForm
      {...props}
      initialValues={props.profile.values ?? DEFAULT_VALUES}
      draftSchema={valuesDraftSchema}
      answersSchema={valuesChapterSchema}
      scrollViewRef={scrollViewRef}
    >
      <FieldAnchor name="topValues">
        <ValueList scrollViewRef={scrollViewRef} />
      </FieldAnchor>
    </ChapterForm>
  );
}
