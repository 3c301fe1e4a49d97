import { POSE_INSTRUCTIONS } from '@overlap/domain';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../api/api-error.ts';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import type { LocalPhoto, SelfieViewHandle } from '../../platform/camera.ts';
import { useServices } from '../../platform/services.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { createStylesHook, RADII } from '../../ui/theme.ts';
import { useSubmitSelfie } from './use-verification.ts';

interface PoseLayoutProps {
  instruction: string;
  footer: ReactNode;
  children: ReactNode;
}

function PoseLayout({ instruction, footer, children }: PoseLayoutProps): ReactElement {
  return (
    <Screen footer={footer}>
      <Text variant="heading" align="center">
        {instruction}
      </Text>
      <View style={useStyles().frame}>{children}</View>
    </Screen>
  );
}

interface SelfieCaptureProps {
  instruction: string;
  onCapture: (selfie: LocalPhoto | undefined) => void;
}

function SelfieCapture({ instruction, onCapture }: SelfieCaptureProps): ReactElement {
  const { SelfieView } = useServices().camera;
  const selfieViewRef = useRef<SelfieViewHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const takeSelfie = useMutation({
    mutationFn: async () => onCapture(await selfieViewRef.current?.takeSelfie()),
  });

  if (cameraState === 'failed') {
    return (
      <Screen>
        <EmptyState
          icon={CameraOff}
          title="The camera didn't start"
          message="Close any other app that's using it, then try again."
          action={{ label: 'Try again', onPress: () => setCameraState('starting') }}
        />
      </Screen>
    );
  }
  const footer = (
    <Button
      label="Take selfie"
      isDisabled={cameraState !== 'ready'}
      isLoading={takeSelfie.isPending}
      onPress={takeSelfie.mutate}
    />
  );
  return (
    <PoseLayout instruction={instruction} footer={footer}>
      <SelfieView
        ref={selfieViewRef}
        onReady={() => setCameraState('ready')}
        onError={() => setCameraState('failed')}
      />
    </PoseLayout>
  );
}

export function SelfieScreen({ navigation, route }: ScreenProps<'Selfie'>): ReactElement {
  const instruction = POSE_INSTRUCTIONS[route.params.pose];
  const [selfie, setSelfie] = useState<LocalPhoto>();
  const submitSelfie = useSubmitSelfie(route.params.verificationId);
  if (!selfie) {
    return <SelfieCapture instruction={instruction} onCapture={setSelfie} />;
  }

  const sendSelfie = (): void =>
    submitSelfie.mutate(selfie, {
      onSettled(_result, error) {
        if (!error || hasErrorCode(error, 'pose_expired')) {
          navigation.goBack();
        }
      },
    });
  const footer = (
    <>
      <Button label="Send for review" isLoading={submitSelfie.isPending} onPress={sendSelfie} />
      <Button
        label="Retake"
        variant="text"
        isCompact
        isDisabled={submitSelfie.isPending}
        onPress={() => setSelfie(undefined)}
      />
    </>
  );
  return (
    <PoseLayout instruction={instruction} footer={footer}>
      <Image
        source={selfie.uri}
        accessible
        alt="Your selfie"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    </PoseLayout>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flex: 1,
    minHeight: 240,
    overflow: 'hidden',
    backgroundColor: colors.border,
    borderRadius: RADII.largeCard,
  },
}));
