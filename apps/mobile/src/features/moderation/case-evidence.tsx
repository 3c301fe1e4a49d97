import { POSE_INSTRUCTIONS } from '@overlap/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ApiSchemas } from '../../api/api-client.ts';
import { formatDate } from '../../ui/format-time.ts';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { QuoteCard } from '../../ui/quote-card.tsx';
import { Text } from '../../ui/text.tsx';
import { EvidenceMessages } from './evidence-messages.tsx';
import { EvidencePhoto, ProfilePhotoRow } from './evidence-photos.tsx';

type Evidence = ApiSchemas['CaseEvidence'];

// Leaves the edge of the next photo visible, which shows that the row scrolls.
const COMPARISON_WIDTH_RATIO = 0.4;

const SOURCE_LABELS = {
  message: 'In a message',
  game: 'In a game',
  date_plan: 'In a date plan',
  like_comment: 'In a comment on a like',
  profile: 'On their profile',
};

function SelfieComparison({
  pose,
  selfie,
  comparedPhotos,
}: Extract<Evidence, { kind: 'verification' }>): ReactElement {
  const photoWidth = useWindowDimensions().width * COMPARISON_WIDTH_RATIO;
  return (
    <>
      <QuoteCard label="The pose we asked for" text={POSE_INSTRUCTIONS[pose]} />
      <Row align="flex-start" gap={12}>
        <Column gap={8} style={{ width: photoWidth }}>
          <Text variant="smallStrong">Selfie</Text>
          <EvidencePhoto photo={selfie} label="Verification selfie" />
        </Column>
        <Column gap={8} style={layoutStyles.fill}>
          <Text variant="smallStrong">Photos ({comparedPhotos.length})</Text>
          <ProfilePhotoRow photos={comparedPhotos} photoWidth={photoWidth} />
        </Column>
      </Row>
      <Notice message="Approve only if the pose is right and the photos show the same person." />
    </>
  );
}

export function CaseEvidence({
  evidence,
  targetName,
}: {
  evidence: Evidence;
  targetName: string;
}): ReactElement {
  switch (evidence.kind) {
    case 'photo':
      return <EvidencePhoto photo={evidence.photo} label="Photo under review" />;
    case 'verification':
      return <SelfieComparison {...evidence} />;
    case 'report':
      return (
        <>
          {evidence.isFinalStrike && (
            <Notice
              color="primary"
              message={`With the reports already upheld, upholding this one bans ${targetName}.`}
            />
          )}
          <QuoteCard label="From the reporter" text={evidence.note || 'No details given.'} />
          <EvidenceMessages
            messages={evidence.messages}
            targetName={targetName}
            partnerLabel="Reporter"
          />
        </>
      );
    case 'flagged_text':
      return (
        <>
          <QuoteCard label={SOURCE_LABELS[evidence.source]} text={evidence.text} />
          <EvidenceMessages
            messages={evidence.messages}
            targetName={targetName}
            partnerLabel="Their match"
          />
        </>
      );
    case 'ban':
      return (
        <>
          <QuoteCard label={`Banned on ${formatDate(evidence.createdAt)}`} text={evidence.reason} />
          {evidence.appealText !== null && (
            <QuoteCard label="Their appeal" text={evidence.appealText} />
          )}
        </>
      );
  }
}
