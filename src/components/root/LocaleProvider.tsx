import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createFormatters } from '../../i18n/createFormatters';
import { createI18n } from '../../i18n/createI18n';
import { LocaleContext } from '../../i18n/LocaleContext';
import { useServices } from '../../services/ServicesContext';

/** Provides the catalogue and the formatters, and follows the device's settings on resume. */
export function LocaleProvider({ children }: { children: ReactNode }) {
  const { deviceBridge, appLifecycle } = useServices();
  const [{ languageTag, uses24HourClock }, setDeviceLocale] = useState(() =>
    deviceBridge.getDeviceLocale(),
  );
  useEffect(
    () => appLifecycle.subscribe(() => setDeviceLocale(deviceBridge.getDeviceLocale())),
    [appLifecycle, deviceBridge],
  );

  const i18n = useMemo(() => createI18n(languageTag), [languageTag]);
  const locale = useMemo(() => {
    const deviceLocale = { languageTag, uses24HourClock };
    return { ...deviceLocale, ...createFormatters(deviceLocale, i18n.t) };
  }, [languageTag, uses24HourClock, i18n]);

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}
