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

/** Only a favorable decision that could leave someone in danger asks first. */
function findConfirmation({
  evidence,
  isUrgent,
}: ApiSchemas['CaseDetail']): Confirmation | undefined {
  if (evidence.kind === 'ban') {
    return {
      title: 'Lift this ban?',
      message: 'Their account and matches come back, and every upheld report is overturned.',
      confirmLabel: 'Lift ban',
    };
  }
  if (isUrgent) {
    return {
      title: 'Close this urgent case?',
      message: "No action will be taken, and this can't be undone.",
      confirmLabel: 'Close case',
    };
  }
  return undefined;
}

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
      return;
    }
    const confirmation = findConfirmation(detail);
    if (!confirmation || (await dialogs.requestConfirmation(confirmation))) {
      decideCase.mutate({ action });
    }
  }

  // A filled button suggests the usual outcome, which a report or a flagged text does not have.
  const isUsuallyApproved = detail.kind === 'photo' || detail.kind === 'verification';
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
          label={
            detail.kind === 'flagged_text' ? 'Approve as harmless' : ACTION_LABELS[favorableAction]
          }
          variant={isUsuallyApproved ? 'filled' : 'outlined'}
          isLoading={decideCase.isPending}
          onPress={() => void selectAction(favorableAction)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ adverseButton: { flexGrow: 1 } });
