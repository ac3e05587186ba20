// These values are public. They protect local, disposable data only.

export const DEV_STAFF_NAME = 'dev-reviewer';
export const DEV_STAFF_TOKEN = 'onefold-dev-staff-token-0000000000';
export const DEV_CARD_NETWORK_SECRET = `whsec_${btoa('onefold-dev-card-network-secret!!')}`;
export const DEV_DATA_ENCRYPTION_KEY = 'de70'.repeat(16);
