import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import type { ApiSchemas } from '../../api/api-client.ts';
import { hasErrorCode } from '../../api/api-error.ts';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { Chip } from '../../ui/chip.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { layoutStyles, Row } from '../../ui/layout.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { CaseActions } from './case-actions.tsx';
import { CaseEvidence } from './case-evidence.tsx';
import { CaseTarget } from './case-target.tsx';
import { CATEGORY_LABELS, UNNAMED_MEMBER_LABEL } from './labels.ts';
import { useCaseDetail } from './use-queues.ts';

function CaseContent({ detail }: { detail: ApiSchemas['CaseDetail'] }): ReactElement {
  const { target, history, evidence, categories, isUrgent } = detail;
  const name = target.name ?? UNNAMED_MEMBER_LABEL;
  return (
    <>
      <Row style={layoutStyles.wrap}>
        <Text variant="heading" style={layoutStyles.shrink}>
          {target.age === null ? name : `${name}, ${target.age}`}
        </Text>
        {isUrgent && <Chip label="Urgent" />}
        {categories.map((category) => (
          <Chip key={category} label={CATEGORY_LABELS[category]} color="text" />
        ))}
      </Row>
      <CaseEvidence evidence={evidence} targetName={name} />
      <CaseTarget target={target} history={history} />
    </>
  );
}

export function CaseScreen({ navigation, route }: ScreenProps<'ModerationCase'>): ReactElement {
  const detailQuery = useCaseDetail(route.params);
  if (hasErrorCode(detailQuery.error, 'not_found')) {
    return (
      <Screen>
        <EmptyState
          icon={CheckCheck}
          title="This case is closed"
          message="It was already decided, or the member removed it."
          action={{ label: 'Back to the queues', onPress: () => navigation.popToTop() }}
        />
      </Screen>
    );
  }
  // The key resets the scroll position when the next case replaces this one.
  return (
    <Screen
      key={route.params.caseId}
      footer={detailQuery.data && <CaseActions detail={detailQuery.data} />}
    >
      <QueryContent query={detailQuery}>{(detail) => <CaseContent detail={detail} />}</QueryContent>
    </Screen>
  );
}
