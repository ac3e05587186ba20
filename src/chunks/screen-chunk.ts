// Every screen but Welcome and the dashboard, one export a line. Routes get them from `getLazyScreen`.
export { NotFoundScreen } from '@/features/shell/components/not-found-screen';
