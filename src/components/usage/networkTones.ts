import type { NetworkType } from '../../services/bridge/usage';
import type { Tone } from '../../theme';

export const NETWORK_TONES: Record<NetworkType, Tone> = { mobile: 'caution', wifi: 'informative' };
