import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [{ name: 'unknown-link', route: '/no-such-screen' }];
