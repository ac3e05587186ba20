// Every screen but Welcome and the dashboard, one export a line. Routes get them from `getLazyScreen`.
export { NotFoundScreen } from '@/features/shell/components/not-found-screen';
export { ActivityScreen } from '@/features/activity/components/activity-screen';
export { ActivityDetailScreen } from '@/features/activity/components/activity-detail-screen';
export { MarketsScreen } from '@/features/markets/components/markets-screen';
export { InstrumentScreen } from '@/features/trading/components/instrument-screen';
export { ChangesScreen } from '@/features/changes/components/changes-screen';
export { VerifyScreen } from '@/features/identity/components/verify-screen';
export { SettingsScreen } from '@/features/settings/components/settings-screen';
export { DeletionScreen } from '@/features/deletion/components/deletion-screen';
export { DeletionReminder } from '@/features/deletion/components/deletion-reminder';
export { NotificationListener } from '@/features/notifications/components/notification-listener';
export { TopUpScreen } from '@/features/top-up/components/top-up-screen';
export { SavingsScreen } from '@/features/savings/components/savings-screen';
export { WithdrawScreen } from '@/features/withdraw/components/withdraw-screen';
export { CardScreen } from '@/features/card/components/card-screen';
export { InsightsScreen } from '@/features/insights/components/insights-screen';
