import { GOAL_LABELS, GOALS, type Goal, type GoalsChapter } from '@overlap/domain';
import { useFormikContext } from 'formik';
import { Fragment, type ReactElement } from 'react';
import { ErrorText } from '../../../ui/field.tsx';
import { Column } from '../../../ui/layout.tsx';
import { OptionRow } from '../../../ui/option-row.tsx';
import { toggleItem } from '../../../ui/toggle-item.ts';
import { useFormField } from '../../../ui/use-form-field.ts';
import { SocialProtectionCard } from './social-protection-card.tsx';

const GOAL_DESCRIPTIONS: Record<Goal, string> = {
  companionship: 'Someone to share everyday life with',
  partnership: 'A committed, long-term relationship',
  marriage: 'A relationship that leads to marriage',
  social_protection: 'An arrangement that shields you both from family or social pressure',
  friendship: 'New friends, without romance',
  casual: 'Dating with no long-term plans',
};

export function GoalsField(): ReactElement {
  const { values, setValues } =
    useFormikContext<Pick<GoalsChapter, 'goals' | 'isSocialProtectionDiscoverable'>>();
  const { error } = useFormField('goals');

  const toggleGoal = (goal: Goal): void =>
    void setValues({
      ...values,
      goals: toggleItem(values.goals, goal),
      isSocialProtectionDiscoverable:
        values.isSocialProtectionDiscoverable && goal !== 'social_protection',
    });

  return (
    <Column gap={8}>
      <ErrorText message={error} />
      {GOALS.map((goal) => (
        <Fragment key={goal}>
          <OptionRow
            role="checkbox"
            label={GOAL_LABELS[goal]}
            description={GOAL_DESCRIPTIONS[goal]}
            isSelected={values.goals.includes(goal)}
            onPress={() => toggleGoal(goal)}
          />
          {goal === 'social_protection' && values.goals.includes(goal) && <SocialProtectionCard />}
        </Fragment>
      ))}
    </Column>
  );
}
