import { useMutation, useQueryClient } from '@tanstack/react-query';
import { ConnectionError } from './errors';

/**
 * A mutation of slots, appointments or reviews. A refusal refreshes them too, because it usually
 * means that the other party acted first. It stays pending until the appointment lists are fresh.
 */
export function useBookingMutation<Variables, Data>(
  mutationFn: (variables: Variables) => Promise<Data>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: async (_data, error) => {
      if (error instanceof ConnectionError) return;
      void queryClient.invalidateQueries({ queryKey: ['professionals'] });
      await queryClient.invalidateQueries({ queryKey: ['appointments'] });
    },
  });
}
