import type { ReactElement } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { SHEET_OPTIONS } from '../../navigation/stack-options.tsx';
import { DateCounterScreen } from './date-counter-screen.tsx';
import { DatePlannerScreen } from './date-planner-screen.tsx';

export function renderDateScreens(): ReactElement {
  return (
    <RootStack.Group screenOptions={SHEET_OPTIONS}>
      <RootStack.Screen
        name="DatePlanner"
        component={DatePlannerScreen}
        options={{ title: 'Plan a date' }}
      />
      <RootStack.Screen
        name="DateCounter"
        component={DateCounterScreen}
        options={{ title: 'Suggest new times' }}
      />
    </RootStack.Group>
  );
}
