import { TRUST_RULES } from '@overlap/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import type { ApiSchemas } from '../../api/api-client.ts';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ExplanationCard, type Explanation } from '../../ui/explanation-card.tsx';
import { Notice } from '../../ui/notice.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { useOpenSystemSettings } from '../../ui/use-open-system-settings.ts';
import { useStartVerification, useVerificationStatus } from './use-verification.ts';
import { VerificationArtwork } from './verification-artwork.tsx';

const STEPS: Explanation[] = [
  {
    icon: Camera,
    title: 'Take a live selfie',
    description: 'We choose the pose, and need your camera for it.',
  },
  {
    icon: ScanFace,
    title: 'A moderator checks it',
    description: 'They compare it with your profile photos.',
  },
  {
    icon: LockKeyhole,
    title: 'Then we delete it',
    description: 'It never appears on your profile.',
  },
];

const SUBMITTED_STATES = {
  pending: {
    icon: Hourglass,
    title: 'Your selfie is in review',
    message: "We'll let you know as soon as a moderator has checked it.",
  },
  approved: {
    icon: BadgeCheck,
    title: "You're verified",
    message: 'Your tick stays as long as you keep one of the photos we checked.',
  },
};

function Introduction({ state, rejectionReason }: ApiSchemas['VerificationStatus']): ReactElement {
  return (
    <>
      {rejectionReason !== null && (
        <Notice
          color="primary"
          message={`We couldn't verify your last selfie. ${rejectionReason}`}
        />
      )}
      {state === 'lapsed' && (
        <Notice
          color="primary"
          message="The photos we checked are no longer on your profile, so we need a new selfie."
        />
      )}
      <Text variant="title">Show that it's you</Text>
      <Text color="textMuted">
        Get a tick beside your name and {TRUST_RULES.verified.points} trust points.
      </Text>
      <ExplanationCard explanations={STEPS} />
      <VerificationArtwork />
    </>
  );
}

function CameraDeniedState(): ReactElement {
  const openSystemSettings = useOpenSystemSettings();
  return (
    <EmptyState
      icon={CameraOff}
      title="Verification needs your camera"
      message="The selfie has to be live, so a saved photo won't work. Allow the camera in Settings, then come back. Everything else works without it."
      action={{ label: 'Open Settings', variant: 'outlined', onPress: openSystemSettings }}
    />
  );
}

export function VerificationScreen({ navigation }: ScreenProps<'Verification'>): ReactElement {
  const statusQuery = useVerificationStatus();
  const startVerification = useStartVerification();
  const state = statusQuery.data?.state;

  const openCamera = (): void =>
    startVerification.mutate(undefined, {
      onSuccess(result) {
        if (result !== 'camera_denied') {
          navigation.navigate('Selfie', { verificationId: result.id, pose: result.pose });
        }
      },
    });

  if (state === 'pending' || state === 'approved') {
    return (
      <Screen footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
        <EmptyState {...SUBMITTED_STATES[state]} />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        state && (
          <Button
            label="Open camera"
            isLoading={startVerification.isPending}
            onPress={openCamera}
          />
        )
      }
    >
      <QueryContent query={statusQuery}>
        {(status) =>
          startVerification.data === 'camera_denied' ? (
            <CameraDeniedState />
          ) : (
            <Introduction {...status} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
