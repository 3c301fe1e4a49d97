import {
  hiddenContactInputSchema,
  parseIdentifier,
  type HiddenContactInput,
} from '@overlap/domain';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/root-stack.ts';
import { useServices } from '../../../platform/services.ts';
import { FormScreen } from '../../../ui/form-screen.tsx';
import { FormTextField } from '../../../ui/text-field.tsx';
import { Text } from '../../../ui/text.tsx';
import { validateForm } from '../../../ui/validate-form.ts';
import { useAddHiddenContact } from './use-hidden-contacts.ts';

const formSchema = hiddenContactInputSchema.refine(
  ({ identifier, regionCode }) => parseIdentifier(identifier, regionCode) !== undefined,
  {
    path: ['identifier'],
    error: 'Enter one email or one full number. For another country, start with + and its code.',
  },
);

export function NewHiddenContactScreen({
  navigation,
}: ScreenProps<'NewHiddenContact'>): ReactElement {
  const { device } = useServices();
  const addContact = useAddHiddenContact();
  return (
    <FormScreen<HiddenContactInput>
      initialValues={{ identifier: '', label: '', regionCode: device.getRegionCode() }}
      validate={(values) => validateForm(formSchema, values)}
      onSubmit={(values) => addContact.mutate(values, { onSuccess: () => navigation.goBack() })}
      submitLabel="Hide my profile"
      isPending={addContact.isPending}
    >
      <FormTextField
        name="identifier"
        label="Their phone number or email"
        hint="We don't store it in a readable form."
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        keyboardType="email-address"
        returnKeyType="done"
      />
      <FormTextField
        name="label"
        label="Label (optional)"
        hint="To tell your entries apart."
        autoComplete="off"
        returnKeyType="done"
      />
      <Text color="textMuted">
        They aren't told, and it works even if they join later. You may still see their profile. If
        you've already matched, block them instead.
      </Text>
    </FormScreen>
  );
}
