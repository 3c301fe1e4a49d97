import type { HiddenContactInput } from '@overlap/domain';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { readBody, type ApiSchemas } from '../../../api/api-client.ts';
import { useApi } from '../../../api/api-context.ts';
import { CURSOR_PAGINATION } from '../../../api/query-client.ts';
import { useServices } from '../../../platform/services.ts';
import { HIDDEN_CONTACT_ERROR_MESSAGES } from '../error-messages.ts';

export type HiddenContact = ApiSchemas['HiddenContact'];

const QUERY_KEY = ['hidden-contacts'];

export function getContactName({ label, hint }: HiddenContact): string {
  return label || hint;
}

export function useHiddenContacts(): UseInfiniteQueryResult<
  InfiniteData<{ items: HiddenContact[] }>
> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ pageParam: cursor }) =>
      readBody(api.GET('/v1/hidden-contacts', { params: { query: { cursor } } })),
    ...CURSOR_PAGINATION,
  });
}

export function useAddHiddenContact(): UseMutationResult<unknown, Error, HiddenContactInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.POST('/v1/hidden-contacts', { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
    meta: { errorMessages: HIDDEN_CONTACT_ERROR_MESSAGES },
  });
}

/** Asks first, since the contact can then find the member. */
export function useRemoveHiddenContact(): UseMutationResult<void, Error, HiddenContact> {
  const api = useApi();
  const { dialogs } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(contact) {
      const isConfirmed = await dialogs.requestConfirmation({
        title: `Stop hiding from ${getContactName(contact)}?`,
        message: 'If they have an account, they may see your profile.',
        confirmLabel: 'Stop hiding',
        isDestructive: true,
      });
      if (isConfirmed) {
        await api.DELETE('/v1/hidden-contacts/{contactId}', {
          params: { path: { contactId: contact.id } },
        });
        await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
      }
    },
  });
}
