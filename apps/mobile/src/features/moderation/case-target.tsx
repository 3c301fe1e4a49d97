import { BAN_STRIKE_COUNT } from '@overlap/domain';
import type { ReactElement } from 'react';
import type { ApiSchemas } from '../../api/api-client.ts';
import { Card } from '../../ui/card.tsx';
import { Chip } from '../../ui/chip.tsx';
import { formatDate } from '../../ui/format-time.ts';
import { layoutStyles, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { TrustBadge } from '../trust/trust-badge.tsx';
import { AuditEntryRow } from './audit-entry-row.tsx';
import { ProfilePhotoRow } from './evidence-photos.tsx';

const THUMBNAIL_WIDTH = 72;
const STATUS_LABELS = { warned: 'Warned', banned: 'Banned', deleting: 'Deleting account' };

export function CaseTarget({
  target,
  history,
}: Pick<ApiSchemas['CaseDetail'], 'target' | 'history'>): ReactElement {
  return (
    <>
      <Card>
        <Text variant="subheading" role="heading">
          History
        </Text>
        <Row style={layoutStyles.wrap}>
          <TrustBadge trustScore={target.trustScore} />
          {target.isVerified && <Chip label="Verified" color="accent" />}
          {target.status !== 'active' && <Chip label={STATUS_LABELS[target.status]} />}
          {target.strikeCount > 0 && (
            <Chip label={`${target.strikeCount} of ${BAN_STRIKE_COUNT} strikes`} />
          )}
        </Row>
        {history.map((entry) => (
          <AuditEntryRow key={entry.id} entry={entry} />
        ))}
        <Text variant="small" color="textMuted">
          Joined {formatDate(target.createdAt)}.{history.length === 0 && ' Nothing on record.'}
        </Text>
      </Card>
      <Card>
        <Text variant="subheading" role="heading">
          Profile
        </Text>
        <ProfilePhotoRow photos={target.photos} photoWidth={THUMBNAIL_WIDTH} />
        <Text variant="small">
          {[target.bio, ...target.promptAnswers].join('\n\n').trim() || 'Nothing written yet.'}
        </Text>
      </Card>
    </>
  );
}
