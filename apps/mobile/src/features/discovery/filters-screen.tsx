import { GOAL_LABELS, GOALS, type DiscoveryFilters, type Goal } from '@overlap/domain';
import { Formik } from 'formik';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { useCurrentUser } from '../../session/use-current-user.ts';
import { Button } from '../../ui/button.tsx';
import { ChipField } from '../../ui/chip-field.tsx';
import { ListRow, ListSection } from '../../ui/list-row.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen } from '../../ui/screen.tsx';
import { toggleItem } from '../../ui/toggle-item.ts';
import { useFormField } from '../../ui/use-form-field.ts';
import { useShowPaywall } from '../premium/use-show-paywall.ts';
import { RangeFields } from '../profile/goals/range-fields.tsx';
import { useOwnProfile } from '../profile/use-own-profile.ts';
import { AdvancedFilterFields } from './advanced-filter-fields.tsx';
import { useFilters, useSaveFilters } from './use-filters.ts';

function GoalFilterField(): ReactElement {
  const { value: goals, setValue } = useFormField<Goal[]>('goals');
  const canFilterSocialProtection =
    useOwnProfile().data?.goals?.isSocialProtectionDiscoverable ||
    goals.includes('social_protection');
  return (
    <ChipField
      label="Looking for"
      hint="Leave these off to see everyone."
      role="checkbox"
      options={GOALS.filter((goal) => goal !== 'social_protection' || canFilterSocialProtection)}
      getLabel={(goal) => GOAL_LABELS[goal]}
      isSelected={(goal) => goals.includes(goal)}
      onPress={(goal) => setValue(toggleItem(goals, goal))}
    />
  );
}

function FiltersForm({ filters }: { filters: DiscoveryFilters }): ReactElement {
  const navigation = useRootNavigation();
  const { isPremium } = useCurrentUser();
  const showPaywall = useShowPaywall();
  const saveFilters = useSaveFilters();
  return (
    <Formik
      initialValues={filters}
      onSubmit={(values) => saveFilters.mutate(values, { onSuccess: () => navigation.goBack() })}
    >
      {({ handleSubmit }) => (
        <Screen
          footer={
            <Button
              label="Apply filters"
              isLoading={saveFilters.isPending}
              onPress={handleSubmit}
            />
          }
        >
          <RangeFields />
          <GoalFilterField />
          {isPremium ? (
            <AdvancedFilterFields />
          ) : (
            <ListSection>
              <ListRow
                label="Advanced filters"
                description="Filter by values, lifestyle, verification and trust with Premium."
                icon={LockKeyhole}
                onPress={() => void showPaywall({ reason: 'advanced_filters' })}
              />
            </ListSection>
          )}
        </Screen>
      )}
    </Formik>
  );
}

export function FiltersScreen(): ReactElement {
  return (
    <QueryContent query={useFilters()}>
      {(filters) => <FiltersForm filters={filters} />}
    </QueryContent>
  );
}
