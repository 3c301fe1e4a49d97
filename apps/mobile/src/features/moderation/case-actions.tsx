import { ACTIONS_BY_CASE_KIND, isAdverseAction, type ModerationAction } from '@overlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ApiSchemas } from '../../api/api-client.ts';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import type { Confirmation } from '../../platform/dialogs.ts';
import { useServices } from '../../platform/services.ts';
import { Button } from '../../ui/button.tsx';
import { layoutStyles, Row } from '../../ui/layout.tsx';
import { ACTION_LABELS, UNNAMED_MEMBER_LABEL } from './labels.ts';
import { useDecideCase } from './use-decide-case.ts';

const REVERSAL_CONFIRMATION: Confirmation = {
  title: 'Lift this ban?',
  message: 'Their account and matches come back, and every upheld report is overturned.',
  confirmLabel: 'Lift ban',
};

/** Omits `warn` for a final strike, where it would ban. */
function listActions({ kind, evidence }: ApiSchemas['CaseDetail']): ModerationAction[] {
  const isFinalStrike = evidence.kind === 'report' && evidence.isFinalStrike;
  return ACTIONS_BY_CASE_KIND[kind].filter((action) => !(isFinalStrike && action === 'warn'));
}

export function CaseActions({ detail }: { detail: ApiSchemas['CaseDetail'] }): ReactElement {
  const navigation = useRootNavigation();
  const { dialogs } = useServices();
  const caseKey = { caseKind: detail.kind, caseId: detail.id };
  const decideCase = useDecideCase(caseKey);

  async function selectAction(action: ModerationAction): Promise<void> {
    if (isAdverseAction(action)) {
      const targetName = detail.target.name ?? UNNAMED_MEMBER_LABEL;
      navigation.navigate('ModerationDecision', { ...caseKey, action, targetName });
    } else if (
      action !== 'reverse_ban' ||
      (await dialogs.requestConfirmation(REVERSAL_CONFIRMATION))
    ) {
      decideCase.mutate({ action });
    }
  }

  const actions = listActions(detail);
  const favorableAction = actions.find((action) => !isAdverseAction(action));
  return (
    <>
      <Row style={layoutStyles.wrap}>
        {actions.filter(isAdverseAction).map((action) => (
          <Button
            key={action}
            label={ACTION_LABELS[action]}
            variant="outlined"
            isCompact
            isDisabled={decideCase.isPending}
            style={styles.adverseButton}
            onPress={() => void selectAction(action)}
          />
        ))}
      </Row>
      {favorableAction && (
        <Button
          label={ACTION_LABELS[favorableAction]}
          isLoading={decideCase.isPending}
          onPress={() => void selectAction(favorableAction)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ adverseButton: { flexGrow: 1 } });
