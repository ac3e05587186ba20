import type { SpendingCategory } from '@common/api/activity-item';

export const CATEGORY_LABELS: Record<SpendingCategory, string> = {
  groceries: 'Groceries',
  dining: 'Dining',
  transport: 'Transport',
  entertainment: 'Entertainment',
  shopping: 'Shopping',
  travel: 'Travel',
  bills: 'Bills',
  other: 'Other',
};
