import type { Tone } from '@/constants/theme';

import type { ActivityDescription, MoneyDirection } from './describe-activity';

type ActivityTones = { iconTone: Tone; amountTone?: Tone };

const DIRECTION_TONES: Record<MoneyDirection, Tone> = {
  in: 'gain',
  out: 'outflow',
  internal: 'accent',
};

export function getActivityTones({ direction, status }: ActivityDescription): ActivityTones {
  if (status.state === 'failed' || status.state === 'voided') {
    return { iconTone: 'quiet', amountTone: 'quiet' };
  }
  const isReceived = direction === 'in' && status.state === 'complete';
  return { iconTone: DIRECTION_TONES[direction], amountTone: isReceived ? 'gain' : undefined };
}
