import Flag from 'lucide-react-native/icons/flag';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { useServices } from '../../platform/services.ts';
import { Button } from '../../ui/button.tsx';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import type { DatePlanProps } from './date-plan-props.ts';
import { useAnswerMeetingPrompt } from './use-date-plan-mutations.ts';

export function MeetingPrompt({ datePlan, partner }: DatePlanProps): ReactElement {
  const { mutate: submitAnswer, isPending } = useAnswerMeetingPrompt(datePlan);
  return (
    <Column gap={8} style={styles.prompt}>
      <Text variant="bodyStrong">{`Did you meet ${partner.name}?`}</Text>
      <Text variant="small" color="textMuted">
        {`Your answer is private. ${partner.name} only sees it if you both say yes.`}
      </Text>
      <Row style={layoutStyles.wrap}>
        <Button
          label="Yes, we met"
          variant="tonal"
          isCompact
          isDisabled={isPending}
          onPress={() => submitAnswer(true)}
          style={styles.answerButton}
        />
        <Button
          label="No"
          variant="outlined"
          isCompact
          isDisabled={isPending}
          onPress={() => submitAnswer(false)}
          style={styles.answerButton}
        />
      </Row>
    </Column>
  );
}

export function FinishedDateActions({ datePlan, partner }: DatePlanProps): ReactElement {
  const { matchId } = datePlan;
  const navigation = useRootNavigation();
  const { random } = useServices();
  return (
    <Row justify="space-around" style={layoutStyles.wrap}>
      <Button
        label="Private note"
        icon={NotebookPen}
        variant="text"
        isCompact
        onPress={() => navigation.navigate('NoteEditor', { noteId: random.createUuid(), matchId })}
      />
      <Button
        label="Report"
        icon={Flag}
        variant="text"
        isCompact
        onPress={() => navigation.navigate('Report', { userId: partner.id, name: partner.name })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ prompt: { marginTop: 4 }, answerButton: { flexGrow: 1 } });
