import { getCityById } from '@overlap/cities';
import type { DatePlanPin } from '@overlap/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../platform/services.ts';
import { BottomSheet } from '../../ui/bottom-sheet.tsx';
import { Button } from '../../ui/button.tsx';
import { layoutStyles, Row } from '../../ui/layout.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { RADII } from '../../ui/theme.ts';
import { useFormField } from '../../ui/use-form-field.ts';
import { useOwnProfile } from '../profile/use-own-profile.ts';

/** Edits the Formik field `pin`. Renders nothing in a build without maps. */
export function PinField(): ReactElement | null {
  const { PinMap } = useServices();
  const ownProfileQuery = useOwnProfile();
  const mapHeight = useWindowDimensions().height / 2;
  const { value: pin, setValue } = useFormField<DatePlanPin | null>('pin');
  const [isMapOpen, setIsMapOpen] = useState(false);
  if (!PinMap) {
    return null;
  }

  const openMap = (): void => {
    Keyboard.dismiss();
    setIsMapOpen(true);
  };
  return (
    <Row style={layoutStyles.wrap}>
      <Button
        label={pin ? 'Move the pin' : 'Add a map pin'}
        icon={MapPin}
        variant="outlined"
        isCompact
        onPress={openMap}
      />
      {pin && <Button label="Remove pin" variant="text" isCompact onPress={() => setValue(null)} />}
      {isMapOpen && (
        <BottomSheet title="Tap where you'll meet" onClose={() => setIsMapOpen(false)}>
          <View style={[styles.map, { height: mapHeight }]}>
            <QueryContent query={ownProfileQuery}>
              {({ goals }) =>
                goals && (
                  <PinMap
                    initialCenter={pin ?? getCityById(goals.cityId)}
                    pin={pin ?? undefined}
                    onPinChange={({ latitude, longitude }) => setValue({ latitude, longitude })}
                  />
                )
              }
            </QueryContent>
          </View>
          <Button label="Done" onPress={() => setIsMapOpen(false)} />
        </BottomSheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ map: { borderRadius: RADII.card, overflow: 'hidden' } });
