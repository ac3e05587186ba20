import { useEffect, useEffectEvent } from 'react';

import { subscribeToMessages } from '@/state/live-updates';
import type { StreamMessage } from '@common/api/stream';

export function useStreamMessages(onMessage: (message: StreamMessage) => void): void {
  const handleMessage = useEffectEvent(onMessage);
  useEffect(() => subscribeToMessages((message) => handleMessage(message)), []);
}
