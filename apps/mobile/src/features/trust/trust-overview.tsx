import {
  getTrustLevel,
  listTrustSuggestions,
  MIN_VISIBLE_TRUST_SCORE,
  TRUST_LEVEL_LABELS,
  TRUST_RULES,
  type TrustSuggestion,
} from '@overlap/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ApiSchemas } from '../../api/api-client.ts';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { Card } from '../../ui/card.tsx';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { ListRow, ListSection } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { createStylesHook, RADII, useColors } from '../../ui/theme.ts';

function ScoreCard({ trustScore }: { trustScore: number }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const level = getTrustLevel(trustScore);
  const color = level === 'low' ? 'primary' : 'accent';
  return (
    <Card>
      <Row justify="space-between" style={layoutStyles.wrap}>
        <Text variant="title">
          {trustScore}
          <Text color="textMuted"> out of 100</Text>
        </Text>
        <Text variant="bodyStrong" color={color}>
          {TRUST_LEVEL_LABELS[level]}
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={{ flex: 1, width: `${trustScore}%`, backgroundColor: colors[color] }} />
      </View>
      <Text variant="small" color="textMuted">
        Everyone starts at 50. Other members see your score, but never its history.
      </Text>
    </Card>
  );
}

function SuggestionRow({ reason, remainingPoints }: TrustSuggestion): ReactElement {
  const navigation = useRootNavigation();
  const accessory = (
    <Text variant="bodyStrong" color="accent">
      +{remainingPoints}
    </Text>
  );
  return reason === 'verified' ? (
    <ListRow
      label="Get verified"
      description="It takes one selfie"
      icon={BadgeCheck}
      accessory={accessory}
      onPress={() => navigation.navigate('Verification')}
    />
  ) : (
    <ListRow
      label="Meet in person"
      description={`${TRUST_RULES.date_met.points} points for each date you both confirm`}
      icon={CalendarHeart}
      accessory={accessory}
      onPress={() => navigation.popTo('Tabs', { screen: 'Dates' })}
    />
  );
}

export function TrustOverview({ summary }: { summary: ApiSchemas['TrustSummary'] }): ReactElement {
  const suggestions = listTrustSuggestions(summary);
  return (
    <Column gap={16}>
      <ScoreCard trustScore={summary.trustScore} />
      {summary.trustScore < MIN_VISIBLE_TRUST_SCORE && (
        <Notice
          icon={EyeOff}
          color="primary"
          message={`Your profile is hidden from Discover until your score is back to ${MIN_VISIBLE_TRUST_SCORE}.`}
        />
      )}
      {suggestions.length > 0 && (
        <ListSection title="How to raise it">
          {suggestions.map((suggestion) => (
            <SuggestionRow key={suggestion.reason} {...suggestion} />
          ))}
        </ListSection>
      )}
      <Text variant="small" color="textMuted">
        Sending a message after a “Be respectful” warning can cost{' '}
        {-TRUST_RULES.message_flagged.points} points. A report that a moderator upholds costs{' '}
        {-TRUST_RULES.report_actioned.points}.
      </Text>
      <Text variant="subheading" role="heading">
        History
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: 10,
    overflow: 'hidden',
    backgroundColor: colors.border,
    borderRadius: RADII.pill,
  },
}));
