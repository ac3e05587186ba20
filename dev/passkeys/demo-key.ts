import type { Hex } from 'viem';

/** The private key of the demo account's software passkey. It is public, and for local data only. */
export const DEMO_PRIVATE_KEY: Hex = `0x${'0de3'.repeat(16)}`;
