import type { AndroidSymbol, SFSymbol } from 'expo-symbols';

/** Each icon's SF Symbol (iOS) and Material Symbol (Android and web). */
export const ICONS = {
  // Navigation
  dashboard: ['square.grid.2x2', 'space_dashboard'],
  markets: ['chart.bar.xaxis', 'candlestick_chart'],
  card: ['creditcard', 'credit_card'],
  savings: ['banknote', 'savings'],
  activity: ['list.bullet.rectangle', 'receipt_long'],
  settings: ['gearshape', 'settings'],
  insights: ['chart.pie', 'donut_small'],
  back: ['chevron.left', 'arrow_back'],
  close: ['xmark', 'close'],
  chevronRight: ['chevron.right', 'chevron_right'],
  chevronDown: ['chevron.down', 'keyboard_arrow_down'],
  chevronUp: ['chevron.up', 'keyboard_arrow_up'],
  externalLink: ['arrow.up.right.square', 'open_in_new'],

  // Actions
  add: ['plus', 'add'],
  remove: ['minus', 'remove'],
  delete: ['trash', 'delete'],
  edit: ['pencil', 'edit'],
  copy: ['doc.on.doc', 'content_copy'],
  export: ['square.and.arrow.up', 'download'],
  search: ['magnifyingglass', 'search'],
  refresh: ['arrow.clockwise', 'refresh'],
  show: ['eye', 'visibility'],
  hide: ['eye.slash', 'visibility_off'],
  signOut: ['rectangle.portrait.and.arrow.right', 'logout'],

  // Status
  check: ['checkmark', 'check'],
  success: ['checkmark.circle', 'check_circle'],
  unchecked: ['circle', 'radio_button_unchecked'],
  info: ['info.circle', 'info'],
  warning: ['exclamationmark.triangle', 'warning'],
  error: ['exclamationmark.circle', 'error'],
  declined: ['nosign', 'block'],
  clock: ['clock', 'schedule'],
  calendar: ['calendar', 'calendar_today'],
  offline: ['wifi.slash', 'cloud_off'],
  lock: ['lock', 'lock'],

  // Money
  wallet: ['wallet.pass', 'account_balance_wallet'],
  holdings: ['chart.line.uptrend.xyaxis', 'monitoring'],
  deposit: ['arrow.down.left', 'south_west'],
  withdrawal: ['arrow.up.right', 'north_east'],
  trade: ['arrow.left.arrow.right', 'swap_horiz'],
  refund: ['arrow.uturn.backward', 'undo'],
  cashback: ['gift', 'redeem'],
  interest: ['percent', 'percent'],
  fee: ['tag', 'sell'],
  freeze: ['snowflake', 'ac_unit'],
  limit: ['speedometer', 'speed'],
  network: ['network', 'hub'],

  // Account
  passkey: ['key', 'passkey'],
  person: ['person', 'person'],
  identity: ['person.text.rectangle', 'badge'],
  selfie: ['face.smiling', 'face'],
  camera: ['camera', 'photo_camera'],
  verified: ['checkmark.shield', 'verified_user'],
  email: ['envelope', 'mail'],
  globe: ['globe', 'public'],
  notifications: ['bell', 'notifications'],

  // Assets: one for each `AssetKind`, and two for single assets
  crypto: ['circle.hexagongrid', 'token'],
  stock: ['building.2', 'domain'],
  gold: ['diamond', 'diamond'],
  commodity: ['cube', 'deployed_code'],
  bitcoin: ['bitcoinsign', 'currency_bitcoin'],
  cash: ['dollarsign', 'attach_money'],

  // One for each `SpendingCategory`
  groceries: ['cart', 'shopping_cart'],
  dining: ['fork.knife', 'restaurant'],
  transport: ['bus', 'directions_bus'],
  entertainment: ['film', 'movie'],
  shopping: ['bag', 'shopping_bag'],
  travel: ['airplane', 'flight'],
  bills: ['bolt', 'bolt'],
  other: ['ellipsis', 'more_horiz'],
} as const satisfies Record<string, [SFSymbol, AndroidSymbol]>;

export type IconName = keyof typeof ICONS;
