import { AD_REPORT_REASONS, type AdReportReason } from '@overlap/domain';
import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Flag from 'lucide-react-native/icons/flag';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useServices } from '../../platform/services.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Chip } from '../../ui/chip.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { useShowMenu } from '../../ui/menu.tsx';
import { PhotoImage } from '../../ui/photo-image.tsx';
import { Text } from '../../ui/text.tsx';
import { createStylesHook, RADII } from '../../ui/theme.ts';
import { SwipeableCard } from '../discovery/swipeable-card.tsx';
import { useRecordImpression, useReportAd, type Ad } from './ad-queries.ts';

const REPORT_REASON_LABELS: Record<AdReportReason, string> = {
  offensive: 'Offensive or inappropriate',
  misleading: 'Misleading or a scam',
  irrelevant: 'Not relevant to me',
};

export function SponsoredCard({ ad, onDismiss }: { ad: Ad; onDismiss: () => void }): ReactElement {
  const styles = useStyles();
  const { device } = useServices();
  const showMenu = useShowMenu();
  const recordImpression = useRecordImpression(ad.id);
  const reportAd = useReportAd(ad.id, onDismiss);
  const { mutate: openLink } = useMutation({
    mutationFn: () => device.openUrl(ad.linkUrl),
    onMutate: () => recordImpression({ isTapped: true }),
  });

  useEffect(() => recordImpression({ isTapped: false }), [recordImpression]);

  const showReportMenu = (): void =>
    showMenu({
      title: "What's wrong with this ad?",
      items: AD_REPORT_REASONS.map((reason) => ({
        label: REPORT_REASON_LABELS[reason],
        onPress: () => reportAd(reason),
      })),
    });

  return (
    <Column gap={12} style={layoutStyles.fill}>
      <View style={layoutStyles.fill}>
        <SwipeableCard exitKind={undefined} isTopCard onSwipe={onDismiss}>
          <Card style={styles.card}>
            <Row justify="space-between">
              <Chip label="Sponsored" color="text" />
              <IconButton
                label="Report this ad"
                icon={Flag}
                size={20}
                color="textMuted"
                onPress={showReportMenu}
              />
            </Row>
            <ScrollView contentContainerStyle={styles.content}>
              {ad.imageUrl && (
                <PhotoImage
                  photo={{ id: ad.id, url: ad.imageUrl }}
                  contentFit="contain"
                  style={styles.image}
                />
              )}
              <Column gap={8} style={!ad.imageUrl && styles.textOnly}>
                <Text variant="heading">{ad.title}</Text>
                <Text>{ad.body}</Text>
              </Column>
              <Button
                variant="tonal"
                isCompact
                icon={ExternalLink}
                label={`Visit ${ad.linkHost}`}
                onPress={openLink}
              />
            </ScrollView>
          </Card>
        </SwipeableCard>
      </View>
      <Button label="Continue" onPress={onDismiss} />
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flex: 1, paddingTop: 8, borderRadius: RADII.largeCard },
  content: { flexGrow: 1, gap: 8 },
  image: { flexGrow: 1, minHeight: 80, backgroundColor: colors.surface },
  textOnly: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 24,
    backgroundColor: colors.accentContainer,
    borderRadius: RADII.card,
  },
}));
