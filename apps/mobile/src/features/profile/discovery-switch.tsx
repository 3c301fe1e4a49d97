import type { ReactElement } from 'react';
import { SwitchRow } from '../../ui/list-row.tsx';
import { useVisibilitySetting } from './use-visibility-setting.ts';

export function DiscoverySwitch(): ReactElement {
  return (
    <SwitchRow
      label="Show me in Discover"
      description="Turn this off to take a break. Your matches stay."
      {...useVisibilitySetting('isDiscoverable')}
    />
  );
}
