import { addSeconds } from 'date-fns/addSeconds';
import { randomUUID } from 'node:crypto';

import { ApiError } from '@common/api/api-error';
import type { NetworkAnswer } from '@common/api/card-network.api';
import type { Dashboard } from '@common/api/dashboard.api';
import { createCardTerminal, type CardTerminal } from '@dev/card/card-terminal';
import { signInUser, type ApiUser } from '@dev/client/api-user';
import { updateCard } from '@dev/client/card-actions';
import { unlockCard } from '@dev/client/onboarding';
import { publishPrices } from '@dev/client/price-actions';
import { moveSavings } from '@dev/client/savings-actions';
import { confirmQuote, requestQuote } from '@dev/client/trading-actions';
import { depositAsset, requestWithdrawal } from '@dev/client/transfer-actions';
import type { Stack } from '@dev/stack/stack';

import type { Step } from './scenario';

/** `outcome` is `ok`, `pending` for a resting order, or the server's refusal code. */
export type StepResult = { outcome: string; dashboard?: Dashboard };

const OK: StepResult = { outcome: 'ok' };

function describeAnswer({ reason }: NetworkAnswer): StepResult {
  return reason ? { outcome: reason } : OK;
}

/** Plays one user's steps through the server's HTTP routes. */
export class ScenarioPlayer {
  private terminal: CardTerminal;

  constructor(
    private readonly stack: Stack,
    private user: ApiUser,
  ) {
    // Before `verify` the user has no card, so the network presents one that the server never issued.
    this.terminal = createCardTerminal(stack, randomUUID());
  }

  /** Resolves once the chain has confirmed everything that `step` caused. */
  async playStep(step: Step): Promise<StepResult> {
    if (step.at) await this.advanceTime(new Date(step.at));
    const result = await this.performStep(step).catch((error: unknown) => {
      if (error instanceof ApiError) return { outcome: error.code };
      throw error;
    });
    await this.stack.waitUntilIdle();
    return result;
  }

  private async advanceTime(time: Date): Promise<void> {
    const now = this.stack.clock.now();
    if (time < now)
      throw new Error(`at ${time.toISOString()} is before the clock's ${now.toISOString()}`);
    if (time > now) await this.stack.advanceTime(time);
  }

  private async getSignedInUser(): Promise<ApiUser> {
    if (this.stack.clock.now() >= this.user.sessionExpiresAt) {
      this.user = await signInUser(this.stack, this.user.passkey);
    }
    return this.user;
  }

  /** Sends the requests of `step` at the clock's time, without waiting for the chain. Rejects on a refusal. */
  async performStep(step: Step): Promise<StepResult> {
    const { stack } = this;
    const user = await this.getSignedInUser();
    switch (step.do) {
      case 'prices':
        await publishPrices(stack, step.usd, new Date(step.sourceAt ?? stack.clock.now()));
        return OK;
      case 'verify':
        this.terminal = await unlockCard(stack, user);
        return OK;
      case 'deposit':
        await depositAsset(stack, user, step.symbol, step.qty);
        return OK;
      case 'withdraw':
        await requestWithdrawal(user, step);
        return OK;
      case 'buy':
      case 'sell': {
        const quote = await requestQuote(user, { ...step, side: step.do });
        await this.advanceTime(addSeconds(stack.clock.now(), step.waitS ?? 0));
        return (await confirmQuote(user, quote)).resting ? { outcome: 'pending' } : OK;
      }
      case 'save':
      case 'unsave':
        await moveSavings(user, step.do === 'save' ? 'in' : 'out', step.usd);
        return OK;
      case 'card':
        await updateCard(user, step);
        return OK;
      case 'authorize':
      case 'clear':
      case 'reverse':
      case 'refund':
        return describeAnswer(await this.terminal[step.do](step));
      case 'redeliver':
        return describeAnswer(await this.terminal.redeliver());
      case 'look':
        return {
          ...OK,
          dashboard: await user.sendRequest('GET /dashboard', { query: { range: step.range } }),
        };
    }
  }
}
