import type { ReactElement } from 'react';
import { SwitchRow } from '../../ui/list-row.tsx';
import { useVisibilitySetting } from './use-visibility-setting.ts';

export function IncognitoSwitch(): ReactElement {
  return (
    <SwitchRow
      label="Incognito"
      description="Only people you've liked can see you."
      {...useVisibilitySetting('isIncognito')}
    />
  );
}
