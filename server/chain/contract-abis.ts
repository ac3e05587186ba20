import { parseAbi } from 'viem';

// The parts of contracts/ that the server uses. A test checks them against the compiler's output.

export const accountAbi = parseAbi([
  'struct Assertion { bytes32 r; bytes32 s; uint256 challengeIndex; uint256 typeIndex; bytes authenticatorData; string clientDataJSON; }',
  'struct Authorization { bytes32 nonce; uint256 deadline; bytes32 x; bytes32 y; Assertion assertion; }',
  'function withdraw(address token, address to, uint256 amount, uint256 fee, Authorization authorization)',
  'function swap(address sellToken, address buyToken, uint256 sellAmount, uint256 minBuyAmount, uint256 fee, uint256 buyAmount, Authorization authorization) payable',
  'function addPasskey(bytes32 x, bytes32 y, Authorization authorization)',
  'function removePasskey(bytes32 x, bytes32 y, Authorization authorization)',
  'function setCardTerms(uint256 newDailyLimit, uint256 monthlyLimit, address[] tokens, Authorization authorization)',
  'function revokeNonce(bytes32 nonce)',
  'function collectCash(uint256 amount)',
  'function payCash(uint256 amount)',
  'function autoSell(address token, uint256 amount, uint256 proceeds)',
  'function getRemainingCaps() view returns (uint256 collectible, uint256 sellable)',
]);

export const accountEventsAbi = parseAbi([
  'event NoticeGiven(bytes32 indexed nonce, uint256 executableAt, uint256 expiresAt)',
  'event Withdrawn(bytes32 indexed nonce, address caller, address token, address to, uint256 amount, uint256 fee)',
  'event PasskeyAdded(bytes32 indexed nonce, address caller, bytes32 x, bytes32 y)',
  'event PasskeyRemoved(bytes32 indexed nonce, address caller, bytes32 x, bytes32 y)',
  'event CardTermsSet(bytes32 indexed nonce, address caller, uint256 dailyLimit, uint256 monthlyLimit, address[] autoSellTokens)',
]);

export const deskAbi = parseAbi([
  'function relayCall(bytes16 id, bytes32 x, bytes32 y, address token, uint256 amount, bytes data) returns (bool succeeded)',
  'event Relayed(bytes16 indexed id, address indexed account, bool succeeded, bytes revertData)',
]);

export const factoryAbi = parseAbi([
  'function implementation() view returns (address)',
  'function getBalances(address token, address[] accounts) view returns (uint256[] balances)',
]);
