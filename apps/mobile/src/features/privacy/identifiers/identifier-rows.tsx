import { IDENTIFIER_KINDS, type IdentifierKind } from '@overlap/domain';
import type { ReactElement } from 'react';
import { useAppConfig } from '../../../api/use-app-config.ts';
import { useRootNavigation } from '../../../navigation/root-stack.ts';
import { ListRow } from '../../../ui/list-row.tsx';
import { QueryContent } from '../../../ui/query-content.tsx';
import { useIdentifiers } from './use-identifiers.ts';

const KIND_LABELS: Record<IdentifierKind, string> = { email: 'email', phone: 'phone number' };

export function IdentifierRows(): ReactElement {
  const navigation = useRootNavigation();
  const kinds = useAppConfig().data?.signInMethods ?? IDENTIFIER_KINDS;
  return (
    <QueryContent query={useIdentifiers()}>
      {({ identifiers }) =>
        kinds.map((kind) => {
          const value = identifiers.find((identifier) => identifier.kind === kind)?.value;
          return (
            <ListRow
              key={kind}
              label={`${value ? 'Change' : 'Add'} ${KIND_LABELS[kind]}`}
              description={value ?? 'A second way to sign in.'}
              onPress={() => navigation.navigate('NewIdentifier', { kind })}
            />
          );
        })
      }
    </QueryContent>
  );
}
