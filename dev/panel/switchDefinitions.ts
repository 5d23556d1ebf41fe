// The development panel's switches. End-to-end tests preset them in storage.

export const SWITCHES_STORAGE_KEY = 'development:switches';

/** The first value of each switch is its default. */
export const SWITCH_DEFINITIONS = {
  network: { label: 'Network', values: ['online', 'offline'] },
  subscription: {
    label: 'Subscription',
    values: ['none', 'trial', 'yearly', 'monthly', 'expired', 'restorable'],
  },
  billingService: { label: 'Billing service', values: ['available', 'slow', 'unavailable'] },
  purchaseResult: {
    label: 'Purchase result',
    values: ['success', 'cancelled', 'refused', 'awaiting approval'],
  },
  thaiVoice: { label: 'Thai voice', values: ['device', 'simulated', 'missing'] },
  simulatedVideos: { label: 'Simulated videos', values: ['samples', 'all'] },
  playerFault: {
    label: 'Player fault',
    values: ['none', 'unavailable', 'load timeout', 'blocked autoplay', 'rejected rate'],
  },
  webViewProcess: { label: 'WebView process', values: ['running', 'terminated'] },
} as const;

export type SwitchName = keyof typeof SWITCH_DEFINITIONS;

export type Switches = {
  [Name in SwitchName]: (typeof SWITCH_DEFINITIONS)[Name]['values'][number];
};

export const SWITCH_NAMES = Object.keys(SWITCH_DEFINITIONS) as SwitchName[];

export const DEFAULT_SWITCHES = Object.fromEntries(
  SWITCH_NAMES.map((name) => [name, SWITCH_DEFINITIONS[name].values[0]]),
) as Switches;
