import { useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { App } from '../../src/app.tsx';
import type { Confirmation } from '../../src/platform/dialogs.ts';
import { Button } from '../../src/ui/button.tsx';
import { Card } from '../../src/ui/card.tsx';
import { layoutStyles, Row } from '../../src/ui/layout.tsx';
import { Text } from '../../src/ui/text.tsx';
import { createStylesHook } from '../../src/ui/theme.ts';
import { createPreviewServices } from './preview-services.ts';

type OpenAlert = Confirmation & { resolve: (isConfirmed: boolean) => void };

/** The app, and a stand-in for the system alert, which react-native-web lacks. */
export function PreviewApp(): ReactElement {
  const styles = useStyles();
  const [alert, setAlert] = useState<OpenAlert>();
  const [services] = useState(() =>
    createPreviewServices({
      requestConfirmation: (confirmation) =>
        new Promise((resolve) => setAlert({ ...confirmation, resolve })),
    }),
  );
  const closeAlert = (isConfirmed: boolean): void => {
    setAlert(undefined);
    alert?.resolve(isConfirmed);
  };

  return (
    <>
      <App services={services} />
      {alert && (
        <Modal transparent onRequestClose={() => closeAlert(false)}>
          <View style={styles.scrim}>
            <Card>
              <Text variant="bodyStrong">{alert.title}</Text>
              <Text>{alert.message}</Text>
              <Row justify="flex-end" style={layoutStyles.wrap}>
                <Button
                  variant="text"
                  isCompact
                  label={alert.cancelLabel ?? 'Cancel'}
                  onPress={() => closeAlert(false)}
                />
                <Button
                  variant="text"
                  isCompact
                  label={alert.confirmLabel}
                  onPress={() => closeAlert(true)}
                />
              </Row>
            </Card>
          </View>
        </Modal>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, justifyContent: 'center', padding: 32, backgroundColor: colors.scrim },
}));
