import type { ReactElement } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { SHEET_OPTIONS } from '../../navigation/stack-options.tsx';
import { ReportScreen } from './report-screen.tsx';

export function renderSafetyScreens(): ReactElement {
  return <RootStack.Screen name="Report" component={ReportScreen} options={SHEET_OPTIONS} />;
}
