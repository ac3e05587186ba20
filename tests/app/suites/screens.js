import { describe, expect, test } from '@jest/globals';
import { setStringAsync } from 'expo-clipboard';
import { fireEvent, screen } from 'expo-router/testing-library';

import { getActionChallenge } from '@common/passkey-authenticator';
import { PASSKEY, PROFILE } from '@dev/fake-server/fixed-account';
import { DEPOSIT, TRADE, WITHDRAWAL } from '@dev/fake-server/fixed-activity';
import { ASSETS, buildId, QUOTE, TICKS } from '@dev/fake-server/fixed-market';

import { nativeModules } from '../support/native-modules';
import { renderApp } from '../support/render-app';
import {
  deliverEvent,
  enterPersonalDetails,
  fillField,
  pressButton,
  pressControl,
} from '../support/user-actions';

const UNVERIFIED = { kycStatus: 'none', card: { status: 'locked' } };
const RECIPIENT = `0x${'77'.repeat(20)}`;

const { ReactNativePasskeys } = nativeModules;

/** Gives the chart a size, and returns how many paths it then draws. */
function countChartPaths(name) {
  const chart = screen.getByRole('img', { name });
  const layout = { x: 0, y: 0, width: 320, height: 200 };
  for (const view of chart.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    fireEvent(view, 'layout', { nativeEvent: { layout } });
  }
  return chart.findAllByType('SkiaPath').length;
}

describe('Welcome', () => {
  test('Create account opens Verify Identity, and sends the device’s time zone', async () => {
    const server = await renderApp('/', { isSignedIn: false, ...UNVERIFIED });
    await pressButton('Create account');
    expect(screen.getByRole('heading', { name: 'About you' })).toBeOnTheScreen();
    expect(server.listRequests('POST /auth/register/verify')).toMatchObject([
      { body: { timeZone: 'Europe/Lisbon' } },
    ]);
  });

  test('Sign in opens the dashboard, also after a deep link', async () => {
    await renderApp('/settings', { isSignedIn: false });
    await pressButton('Sign in');
    expect(screen.getByTestId('total-value')).toHaveTextContent('$1,500.00');
  });
});

describe('Verify Identity', () => {
  test('submitting sends the details and both photos', async () => {
    const server = await renderApp('/verify', UNVERIFIED);
    await enterPersonalDetails();
    await pressButton('Take photo');
    await pressButton('Continue');
    await pressButton('Take photo');
    await pressButton('Submit');

    expect(screen.getByText('We’re checking your details')).toBeOnTheScreen();
    const [{ body }] = server.listRequests('POST /kyc');
    expect(body).toMatchObject({ fullName: 'Mira Okafor', birthDate: '1990-03-14', country: 'AL' });
    expect(await body.documentPhoto.text()).toBe('back camera photo');
    expect(await body.selfie.text()).toBe('front camera photo');
  });

  test.each([
    ['approved', 'You’re verified'],
    ['rejected', 'Your ID photo is blurred.'],
  ])('a pending case shows that it was %s', async (kycStatus, expectedText) => {
    const server = await renderApp('/verify', { ...UNVERIFIED, kycStatus: 'pending' });
    await deliverEvent(() => server.updateAccount({ kycStatus }));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Dashboard', () => {
  test('it shows the total, the chart, the holdings and recent activity', async () => {
    await renderApp('/');
    expect(screen.getByTestId('total-value')).toHaveTextContent('$1,500.00');
    expect(countChartPaths(/From \$0\.00 to \$1,500\.00/)).toBeGreaterThan(0);
    expect(screen.getByText('0.005 BTC')).toBeOnTheScreen();
    expect(screen.getByText('Fake Grocer')).toBeOnTheScreen();
  });

  test('a price tick moves the total', async () => {
    const server = await renderApp('/');
    const ticks = [{ ...TICKS[0], priceUsd: '102000.00' }];
    await deliverEvent(() => server.publishMessage({ type: 'prices', ticks }));
    expect(screen.getByTestId('total-value')).toHaveTextContent('$1,510.00');
  });

  test('a tile opens its tab', async () => {
    await renderApp('/');
    await pressButton('Savings');
    expect(screen.getByRole('tab', { name: 'Savings' })).toBeSelected();
    expect(screen.getByTestId('savings-balance')).toHaveTextContent('$300.00');
  });
});

describe('What changed', () => {
  test('a line opens the activity behind it', async () => {
    await renderApp('/changes');
    expect(screen.getByTestId('earned')).toHaveTextContent('+$50.00');
    await pressButton('Added');
    expect(screen.getByText('USDC top-up')).toBeOnTheScreen();
    expect(screen.queryByText('Fake Grocer')).toBeNull();
  });
});

describe('Markets', () => {
  test('a search leaves the matching instrument, which opens', async () => {
    await renderApp('/markets');
    expect(screen.getByText('$100,000.00')).toBeOnTheScreen();
    await fillField('Search markets', 'app');
    expect(screen.queryByText('Bitcoin')).toBeNull();
    await pressButton('Apple');
    expect(screen.getByTestId('instrument-price')).toHaveTextContent('$200.00');
  });
});

describe('Instrument', () => {
  test('it draws the prices as a line or as candles', async () => {
    await renderApp('/instrument/BTC');
    expect(countChartPaths(/From \$98,000\.00 to \$100,000\.00/)).toBeGreaterThan(0);
    await pressButton('Show candles');
    expect(screen.getByRole('button', { name: 'Show line' })).toBeOnTheScreen();
    expect(countChartPaths(/^Price chart/)).toBeGreaterThan(0);
  });

  test('confirming a quote opens the order', async () => {
    const server = await renderApp('/instrument/BTC');
    await pressButton('Buy');
    await fillField('Amount in USD', '40');
    expect(screen.getByText('$40.12')).toBeOnTheScreen();
    await pressButton('Confirm');
    expect(server.listRequests('POST /orders')).toMatchObject([{ body: { quoteId: QUOTE.id } }]);
    expect(screen.getByRole('heading', { name: 'Bought Bitcoin' })).toBeOnTheScreen();
  });

  test('offline, the price stays and Buy is disabled', async () => {
    const server = await renderApp('/instrument/BTC');
    await deliverEvent(() => server.setReachable(false));
    expect(screen.getByText('Offline · as of 15:00')).toBeOnTheScreen();
    expect(screen.getByTestId('instrument-price')).toHaveTextContent('$100,000.00');
    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
  });
});

describe('Card', () => {
  test('a locked card leads to Verify Identity', async () => {
    await renderApp('/card', UNVERIFIED);
    await pressButton('Verify to unlock');
    expect(screen).toHavePathname('/verify');
  });

  test('Freeze freezes the card without a passkey prompt', async () => {
    await renderApp('/card');
    await pressControl('switch', 'Freeze card');
    expect(screen.getByRole('img', { name: /9 0 1 0: Frozen$/ })).toBeOnTheScreen();
    expect(ReactNativePasskeys.get).not.toHaveBeenCalled();
  });

  test('a new limit is sent, and shown as pending', async () => {
    const server = await renderApp('/card');
    await pressButton('Edit limits');
    await fillField('Daily limit', '250');
    await pressButton('Allow and save');
    expect(server.listRequests('PATCH /card')).toMatchObject([
      { body: { terms: { dailyLimitUsd: '250' } } },
    ]);
    expect(screen.getByText('Confirming your change')).toBeOnTheScreen();
  });
});

describe('Insights', () => {
  test('it draws the trend and the donut', async () => {
    await renderApp('/insights');
    expect(countChartPaths(/^Spending trend: \$50\.00/)).toBeGreaterThan(0);
    expect(countChartPaths('Spending by category: Groceries 100%')).toBeGreaterThan(0);
  });

  test('a category filters the transactions', async () => {
    const server = await renderApp('/insights');
    await pressControl('checkbox', 'Groceries');
    expect(screen.getByText('Groceries transactions')).toBeOnTheScreen();
    expect(server.listRequests('GET /activity').at(-1).query.category).toBe('groceries');
  });
});

describe('Savings', () => {
  test('Move in accepts the decimal comma of a phone’s keypad', async () => {
    const server = await renderApp('/savings');
    await pressButton('Move in');
    await fillField('Amount in USD', '25,50');
    await pressButton('Move to Savings');
    expect(server.listRequests('POST /savings/in')).toMatchObject([
      { body: { amountUsd: '25.5' } },
    ]);
    expect(screen.getByText('$25.50 moved to Savings')).toBeOnTheScreen();
  });
});

describe('Top up', () => {
  test('it shows the address as text and as a QR code, and copies it', async () => {
    await renderApp('/top-up');
    expect(screen.getByText(PROFILE.wallet.address)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'QR code of your address' })).toBeOnTheScreen();
    await pressButton('Copy address');
    expect(setStringAsync).toHaveBeenCalledWith(PROFILE.wallet.address);
  });
});

describe('Withdraw', () => {
  test('the passkey signs the reviewed recipient, amount and fee', async () => {
    const server = await renderApp('/withdraw');
    await fillField('To address', RECIPIENT);
    await fillField('Amount in USDC', '25');
    await pressButton('Review withdrawal');
    expect(screen.getByText('$25.50')).toBeOnTheScreen();
    await pressButton('Confirm withdrawal');

    const [{ body }] = server.listRequests('POST /withdrawals');
    const challenge = getActionChallenge(
      { chainId: PROFILE.wallet.chainId, account: PROFILE.wallet.address },
      {
        type: 'Withdraw',
        token: ASSETS[0].tokenAddress,
        to: RECIPIENT,
        amount: 25_000_000n,
        fee: 500_000n,
      },
      body.authorization,
    );
    expect(ReactNativePasskeys.get.mock.calls).toMatchObject([[{ challenge }]]);
    expect(screen).toHavePathname(`/activity/${WITHDRAWAL.id}`);
  });
});

describe('Activity', () => {
  test('a type filters the list', async () => {
    await renderApp('/activity');
    expect(screen.getByText('USDC top-up')).toBeOnTheScreen();
    await pressButton(/^Type/);
    await pressControl('radio', 'Card');
    expect(screen.getByText('Fake Grocer')).toBeOnTheScreen();
    expect(screen.queryByText('USDC top-up')).toBeNull();
  });

  test('a row opens its detail', async () => {
    await renderApp('/activity');
    await pressButton(/^USDC top-up/);
    expect(screen.getByText(DEPOSIT.txHash)).toBeOnTheScreen();
  });

  test('a resting order is cancelled from its detail', async () => {
    const order = { ...TRADE, status: 'pending', resting: true, filledAt: null };
    await renderApp(`/activity/${order.id}`, { activities: [order] });
    await pressButton('Cancel order');
    await pressButton('Cancel order');
    expect(screen.getByRole('status', { name: 'Cancelled' })).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('a saved email is shown', async () => {
    await renderApp('/settings');
    await pressButton('Email');
    await fillField('Email address', 'mira@example.com');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'mira@example.com' })).toBeOnTheScreen();
  });

  test('an added passkey is listed', async () => {
    await renderApp('/settings');
    await pressButton('Add a passkey');
    await fillField('Passkey name', 'Work phone');
    await pressButton('Create passkey');
    expect(screen.getByRole('button', { name: 'Remove Work phone' })).toBeOnTheScreen();
  });

  test('a removed passkey leaves the list', async () => {
    const otherPasskey = { ...PASSKEY, id: buildId(99), label: 'Old phone', current: false };
    await renderApp('/settings', { passkeys: [PASSKEY, otherPasskey] });
    await pressButton('Remove Old phone');
    await pressButton('Remove passkey');
    expect(screen.queryByText(/Old phone/)).toBeNull();
  });
});

describe('Data deletion', () => {
  test('a balance blocks the request', async () => {
    await renderApp('/settings/deletion');
    expect(screen.getByText('$700.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Request deletion' })).toBeDisabled();
  });

  test('a request signs the user out', async () => {
    const server = await renderApp('/settings/deletion', { deletionBlockers: [] });
    await pressButton('Request deletion');
    await pressButton('Delete my data');
    expect(server.listRequests('POST /deletion')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });
});

test('an unknown link leads to the dashboard', async () => {
  await renderApp('/unknown');
  await pressButton('Go to Dashboard');
  expect(screen.getByTestId('total-value')).toBeOnTheScreen();
});
