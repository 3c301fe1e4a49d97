import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { Card } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column, layoutStyles } from '../../ui/layout.tsx';
import { PaginatedList } from '../../ui/paginated-list.tsx';
import { Avatar } from '../../ui/photo-image.tsx';
import { TabScreen } from '../../ui/screen.tsx';
import { SectionTitle, Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { useCurrentTime } from '../../ui/use-current-time.ts';
import { DatePlanDetails } from './date-plan-details.tsx';
import { useDateList, type DateListItem, type DateSection } from './use-date-list.ts';

const SECTION_TITLES: Record<DateSection, string> = {
  unanswered: 'Needs an answer',
  upcoming: 'Upcoming',
  past: 'Past',
};

function DateListRow({
  item,
  currentTime,
}: {
  item: DateListItem;
  currentTime: Date;
}): ReactElement {
  const { datePlan, partner, section, isFirstInSection } = item;
  const navigation = useRootNavigation();
  return (
    <Column gap={8}>
      {isFirstInSection && <SectionTitle title={SECTION_TITLES[section]} />}
      <Card>
        <Touchable
          label={`Message ${partner.name}`}
          onPress={() => navigation.navigate('Chat', { matchId: datePlan.matchId })}
          style={styles.partnerRow}
        >
          <Avatar photo={partner.photo} size={40} />
          <Text variant="bodyStrong" numberOfLines={1} style={layoutStyles.fill}>
            {partner.name}
          </Text>
          <Icon icon={MessageCircle} color="textMuted" />
        </Touchable>
        <DatePlanDetails datePlan={datePlan} partner={partner} currentTime={currentTime} />
      </Card>
    </Column>
  );
}

export function DatesScreen(): ReactElement {
  const navigation = useRootNavigation();
  const currentTime = useCurrentTime();
  return (
    <TabScreen title="Dates" isScrollable={false}>
      <PaginatedList
        query={useDateList()}
        getItemKey={({ section, datePlan }) => `${section}/${datePlan.id}`}
        renderItem={(item) => <DateListRow item={item} currentTime={currentTime} />}
        emptyState={
          <EmptyState
            icon={CalendarHeart}
            title="No dates yet"
            message="When a chat is going well, tap the calendar beside the message box to suggest one."
            action={{
              label: 'Go to matches',
              onPress: () => navigation.navigate('Tabs', { screen: 'Matches' }),
            }}
          />
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  partnerRow: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingRight: 11 },
});
