import { getLazyScreen } from '@/chunks/lazy-screen';

export default getLazyScreen('InsightsScreen');
