import type { NetworkType } from '../../services/bridge/usage';
import type { Tone } from '../../theme';

export const NETWORK_TONES: Record<NetworkType, Tone> = { mobile: 'caution', wifi: 'informative' };

export const SCREEN_TIME_TILE = { icon: 'timer-outline', tone: 'brand' } as const;
export const DATA_TILE = { icon: 'swap-vertical', tone: 'informative' } as const;
