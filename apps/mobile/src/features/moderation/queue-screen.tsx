import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ApiSchemas } from '../../api/api-client.ts';
import { useRootNavigation, type ScreenProps } from '../../navigation/root-stack.ts';
import { Chip } from '../../ui/chip.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { formatRecentTime } from '../../ui/format-time.ts';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { PaginatedList } from '../../ui/paginated-list.tsx';
import { Avatar, PhotoImage } from '../../ui/photo-image.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { RADII } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useCurrentTime } from '../../ui/use-current-time.ts';
import { CATEGORY_LABELS, UNNAMED_MEMBER_LABEL } from './labels.ts';
import { useQueue } from './use-queues.ts';

interface CaseRowProps {
  summary: ApiSchemas['CaseSummary'];
  currentTime: Date;
}

function CaseRow({ summary, currentTime }: CaseRowProps): ReactElement {
  const { kind, id, target, categories, isUrgent, createdAt } = summary;
  const navigation = useRootNavigation();
  const name = target?.name ?? UNNAMED_MEMBER_LABEL;
  const details = [
    ...categories.map((category) => CATEGORY_LABELS[category]),
    formatRecentTime(createdAt, currentTime),
  ];
  return (
    <Touchable
      label={`Review ${name}, ${isUrgent ? 'urgent, ' : ''}${details.join(', ')}`}
      onPress={() => navigation.navigate('ModerationCase', { caseKind: kind, caseId: id })}
    >
      <Row gap={12}>
        {kind === 'photo' && target?.photo ? (
          <PhotoImage photo={target.photo} cachePolicy="memory" style={styles.thumbnail} />
        ) : (
          <Avatar photo={target?.photo} />
        )}
        <Column style={layoutStyles.fill}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="small" color="textMuted">
            {details.join(' · ')}
          </Text>
        </Column>
        {isUrgent && <Chip label="Urgent" />}
      </Row>
    </Touchable>
  );
}

export function QueueScreen({ route }: ScreenProps<'ModerationQueue'>): ReactElement {
  const queueQuery = useQueue(route.params.caseKind);
  const currentTime = useCurrentTime();
  return (
    <Screen isScrollable={false}>
      <PaginatedList
        query={queueQuery}
        getItemKey={({ id }) => id}
        renderItem={(summary) => <CaseRow summary={summary} currentTime={currentTime} />}
        emptyState={
          <EmptyState
            icon={CheckCheck}
            title="Nothing to review"
            message="Pull down to check again. Cases that involve you go to other moderators."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 70, borderRadius: RADII.field },
});
