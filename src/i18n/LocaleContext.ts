import { createContext, useContext } from 'react';
import type { DeviceLocale } from '../services/bridge/system';
import type { Formatters } from './createFormatters';

export const LocaleContext = createContext<(DeviceLocale & Formatters) | null>(null);

/** The device's locale and the number, size, date and duration formatters that follow it. */
export function useLocale(): DeviceLocale & Formatters {
  const locale = useContext(LocaleContext);
  if (!locale) {
    throw new Error('useLocale was called outside a LocaleContext provider');
  }
  return locale;
}
