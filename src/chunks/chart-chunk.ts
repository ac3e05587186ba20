// Every component that draws with Skia, one export a line. Screens get them from `getLazyChart`.
export { PriceChart } from '@/features/markets/components/price-chart';
export { BalanceChart } from '@/features/dashboard/chart/balance-chart';
export { DonutChart } from '@/features/insights/components/donut-chart';
export { TrendChart } from '@/features/insights/components/trend-chart';
