import { buildQueryOptions } from '@/hooks/use-api-query';
import { useConfirmFlow, type ConfirmFlow } from '@/hooks/use-confirm-flow';
import { useAppParts } from '@/state/app-parts';
import { queryClient } from '@/state/query-client';

/** Changes the card, and shows the card in the response without waiting for the next read. */
export function useCardChange(): ConfirmFlow<'PATCH /card'> {
  const { backend } = useAppParts();
  const flow = useConfirmFlow('PATCH /card');
  const { queryKey } = buildQueryOptions(backend.sendRequest, 'GET /card', {});
  return {
    ...flow,
    async submit(input) {
      const card = await flow.submit(input);
      if (card) queryClient.setQueryData(queryKey, card);
      return card;
    },
  };
}
