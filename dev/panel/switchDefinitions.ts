// The development panel's switches. End-to-end tests preset them in storage.

export const SWITCHES_STORAGE_KEY = 'development:switches';

/** The first value of each switch is its default. */
export const SWITCH_DEFINITIONS = {
  network: { label: 'Network', values: ['online', 'offline'] },
  thaiVoice: { label: 'Thai voice', values: ['device', 'simulated', 'missing'] },
} as const;

export type SwitchName = keyof typeof SWITCH_DEFINITIONS;

export type Switches = {
  [Name in SwitchName]: (typeof SWITCH_DEFINITIONS)[Name]['values'][number];
};

export const SWITCH_NAMES = Object.keys(SWITCH_DEFINITIONS) as SwitchName[];

export const DEFAULT_SWITCHES = Object.fromEntries(
  SWITCH_NAMES.map((name) => [name, SWITCH_DEFINITIONS[name].values[0]]),
) as Switches;
