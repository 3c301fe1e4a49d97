import { useMutation, useQueryClient } from '@tanstack/react-query';
import { readBody } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { OWN_PROFILE_QUERY_KEY, useOwnProfile } from './use-own-profile.ts';

interface SwitchState {
  value: boolean;
  isDisabled: boolean;
  onValueChange: (value: boolean) => void;
}

export function useVisibilitySetting(name: 'isDiscoverable' | 'isIncognito'): SwitchState {
  const api = useApi();
  const queryClient = useQueryClient();
  const savedValue = useOwnProfile().data?.[name];
  const updateSetting = useMutation({
    mutationFn: (value: boolean) =>
      readBody(api.PATCH('/v1/me/visibility', { body: { [name]: value } })),
    async onSuccess(profile) {
      await queryClient.cancelQueries({ queryKey: OWN_PROFILE_QUERY_KEY });
      queryClient.setQueryData(OWN_PROFILE_QUERY_KEY, profile);
    },
  });
  return {
    value: updateSetting.isPending ? updateSetting.variables : savedValue === true,
    isDisabled: updateSetting.isPending || savedValue === undefined,
    onValueChange: updateSetting.mutate,
  };
}
