import { findCityByCoordinates, findCityById, formatCityLabel } from '@overlap/cities';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../../platform/services.ts';
import { Button } from '../../../ui/button.tsx';
import { Field } from '../../../ui/field.tsx';
import { Column } from '../../../ui/layout.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { PermissionNotice } from '../../../ui/permission-notice.tsx';
import { PickerButton } from '../../../ui/picker-button.tsx';
import { Text } from '../../../ui/text.tsx';
import { useFormField } from '../../../ui/use-form-field.ts';
import { CityPicker } from './city-picker.tsx';

function CityLocator({ onLocate }: { onLocate: (cityId: number) => void }): ReactElement {
  const { location } = useServices();
  const locateCity = useMutation({
    async mutationFn(): Promise<'located' | 'denied'> {
      if (!(await location.requestPermission())) {
        return 'denied';
      }
      const { latitude, longitude } = await location.getCoordinates();
      onLocate(findCityByCoordinates(latitude, longitude).id);
      return 'located';
    },
    meta: { handledErrors: 'all' },
  });
  return (
    <>
      <Text variant="small" color="textMuted">
        We can use your location once to find your city. It never leaves this phone, and others see
        only the city.
      </Text>
      {locateCity.data === 'denied' && (
        <PermissionNotice message="Location access is off. Search for your city instead, or allow it." />
      )}
      {locateCity.isError && (
        <Notice color="primary" message="We couldn't find you. Search for your city instead." />
      )}
      <Button
        label="Use my location"
        variant="outlined"
        icon={LocateFixed}
        isCompact
        isLoading={locateCity.isPending}
        onPress={locateCity.mutate}
      />
    </>
  );
}

export function CityField(): ReactElement {
  const { value: cityId, error, setValue } = useFormField<number | null>('cityId');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const city = cityId === null ? undefined : findCityById(cityId);
  return (
    <Column gap={8}>
      <Field label="City" error={error}>
        <PickerButton
          label="City"
          placeholder="Search for your city"
          valueText={city && formatCityLabel(city)}
          icon={Search}
          isInvalid={error !== undefined}
          onPress={() => setIsPickerOpen(true)}
        />
      </Field>
      <CityLocator onLocate={setValue} />
      {isPickerOpen && (
        <CityPicker
          selectedId={cityId}
          onSelect={(id) => {
            setIsPickerOpen(false);
            setValue(id);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
