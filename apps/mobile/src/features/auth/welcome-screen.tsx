import { APP_NAME, MIN_AGE } from '@overlap/domain';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAppConfig } from '../../api/use-app-config.ts';
import { Button } from '../../ui/button.tsx';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { LegalLinks } from '../settings/legal-links.tsx';
import type { SignInScreenProps } from './routes.ts';
import { WelcomeArtwork } from './welcome-artwork.tsx';

// On a shorter screen, a large title would push the terms out of view.
const MIN_LARGE_TITLE_HEIGHT = 640;

export function WelcomeScreen({ navigation }: SignInScreenProps<'Welcome'>): ReactElement {
  const hasPhoneSignIn = useAppConfig().data?.signInMethods.includes('phone') ?? true;
  const isShortScreen = useWindowDimensions().height < MIN_LARGE_TITLE_HEIGHT;
  return (
    <Screen header={null}>
      <Text variant="heading" color="primary" align="center">
        {APP_NAME}
      </Text>
      <WelcomeArtwork />
      <Column gap={8}>
        <Text variant={isShortScreen ? 'heading' : 'title'} align="center">
          For people who know what they want
        </Text>
        <Text color="textMuted" align="center">
          See where your values, goals and everyday lives line up before you say hello.
        </Text>
      </Column>
      <Column gap={8}>
        <Button
          label="Continue with email"
          icon={Mail}
          onPress={() => navigation.navigate('Identifier', { kind: 'email' })}
        />
        {hasPhoneSignIn && (
          <Button
            variant="outlined"
            label="Continue with phone"
            icon={Smartphone}
            onPress={() => navigation.navigate('Identifier', { kind: 'phone' })}
          />
        )}
      </Column>
      <Column>
        <Text variant="small" color="textMuted" align="center">
          By continuing, you confirm you're {MIN_AGE} or older and accept our Terms and Privacy
          Policy.
        </Text>
        <Row justify="center" style={layoutStyles.wrap}>
          <LegalLinks />
        </Row>
      </Column>
    </Screen>
  );
}
