import type { ReactElement } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { SHEET_OPTIONS } from '../../navigation/stack-options.tsx';
import { AuditLogScreen } from './audit-log-screen.tsx';
import { CaseScreen } from './case-screen.tsx';
import { DecisionScreen } from './decision-screen.tsx';
import { CASE_LABELS, QUEUE_LABELS } from './labels.ts';
import { QueueScreen } from './queue-screen.tsx';

export function renderModerationScreens(): ReactElement {
  return (
    <>
      <RootStack.Screen
        name="ModerationQueue"
        component={QueueScreen}
        options={({ route }) => ({ title: QUEUE_LABELS[route.params.caseKind] })}
      />
      <RootStack.Screen
        name="ModerationCase"
        component={CaseScreen}
        options={({ route }) => ({ title: CASE_LABELS[route.params.caseKind] })}
      />
      <RootStack.Screen
        name="ModerationDecision"
        component={DecisionScreen}
        options={{ ...SHEET_OPTIONS, title: 'Give a reason' }}
      />
      <RootStack.Screen
        name="AuditLog"
        component={AuditLogScreen}
        options={{ title: 'Audit log' }}
      />
    </>
  );
}
