import type { Cents, Price, Quantity } from '@common/money';

const USER_ACCOUNTS = ['available', 'held', 'savings'] as const;

/** The three parts of a user's balance in one asset. */
type UserAccount = (typeof USER_ACCOUNTS)[number];

/**
 * The accounts outside the user's total. They have no balance rows, which writes would contend on.
 * A settlement moves between `receivable` and `treasury`: toward `treasury` when the operator collects.
 */
type CounterAccount =
  | 'external'
  | 'desk'
  | 'cardNetwork'
  | 'fees'
  | 'interest'
  | 'cashback'
  | 'receivable'
  | 'treasury';

export type Account = UserAccount | CounterAccount;

/** One debit and its equal credit in one asset, so that an unbalanced entry cannot be written. */
export type JournalEntry = {
  /** The activity item, card transaction or settlement that caused the entry. */
  referenceId: string;
  symbol: string;
  from: Account;
  to: Account;
  quantity: Quantity;
  /** Required when a non-cash entry changes the user's total. The ledger values cash itself. */
  value?: Cents;
  /** The exact cost per unit of a deposit, whose `value` is rounded. Defaults to `value` ÷ `quantity`. */
  unitCost?: Price;
  /** The entry changes the user's total before the chain does, and a settlement follows. */
  settlesLater?: boolean;
};

/** A hold, a release or a savings move. It leaves the user's total unchanged. */
export type InternalEntry = JournalEntry & { from: UserAccount; to: UserAccount };

export type ValuedEntry = JournalEntry & { value: Cents };

export function isUserAccount(account: Account): account is UserAccount {
  return (USER_ACCOUNTS as readonly Account[]).includes(account);
}

/** Returns 1n if `entry` adds to the user's total, -1n if it takes from it, and otherwise 0n. */
export function getDirection({ from, to }: Pick<JournalEntry, 'from' | 'to'>): bigint {
  return BigInt(isUserAccount(to)) - BigInt(isUserAccount(from));
}
