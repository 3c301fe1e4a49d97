import {
  getLifestyleLevelLabel,
  LIFESTYLE_DIMENSION_LABELS,
  LIFESTYLE_DIMENSIONS,
  lifestyleChapterSchema,
  MAX_LIFESTYLE_LEVEL,
  type Lifestyle,
  type LifestyleDimension,
} from '@overlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/card.tsx';
import { Column } from '../../../ui/layout.tsx';
import { SliderField } from '../../../ui/slider-field.tsx';
import { useFormField } from '../../../ui/use-form-field.ts';
import { ChapterForm } from '../chapters/chapter-form.tsx';
import type { ChapterProps } from '../chapters/chapter-screen.tsx';

const DEFAULT_LIFESTYLE: Lifestyle = {
  drinking: 2,
  smoking: 0,
  activity: 2,
  socialEnergy: 2,
  childrenPreference: 2,
};

function LifestyleSlider({ dimension }: { dimension: LifestyleDimension }): ReactElement {
  const { value: level, setValue } = useFormField<number>(dimension);
  return (
    <Card style={styles.card}>
      <SliderField
        label={LIFESTYLE_DIMENSION_LABELS[dimension]}
        value={level}
        valueText={getLifestyleLevelLabel(dimension, level)}
        minValue={0}
        maxValue={MAX_LIFESTYLE_LEVEL}
        onValueChange={setValue}
      />
    </Card>
  );
}

export function LifestyleForm(props: ChapterProps): ReactElement {
  return (
    <ChapterForm
      {...props}
      initialValues={props.profile.lifestyle ?? DEFAULT_LIFESTYLE}
      draftSchema={lifestyleChapterSchema}
      answersSchema={lifestyleChapterSchema}
    >
      <Column gap={8}>
        {LIFESTYLE_DIMENSIONS.map((dimension) => (
          <LifestyleSlider key={dimension} dimension={dimension} />
        ))}
      </Column>
    </ChapterForm>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 12, paddingBottom: 4 } });
