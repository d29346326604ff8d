import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Opens a system page and shows a failure inline, because a sheet hides toasts. */
export function OpenSettingsButton({ label, onOpen }: { label: string; onOpen(): Promise<void> }) {
  const { t } = useTranslation();
  const { mutate: openSettings, isError } = useMutation({ mutationFn: onOpen });
  return (
    <>
      {isError && <Notice tone="critical" message={t('common.cannotOpen')} />}
      <Button icon="open-in-new" label={label} onPress={openSettings} />
    </>
  );
}
