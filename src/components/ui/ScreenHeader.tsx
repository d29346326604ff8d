import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLayout } from '../../hooks/ui/useLayout';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, subtitle, leading, trailing }: ScreenHeaderProps) {
  const lineCount = useLayout().isStacked ? 2 : 1;
  return (
    <Row>
      {leading}
      <Column isFlexible>
        {title && (
          <Text variant="title" role="heading" numberOfLines={lineCount} adjustsFontSizeToFit>
            {title}
          </Text>
        )}
        {subtitle && (
          <Text tone="subtle" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

/** The header of a screen that was pushed onto the stack. */
export function StackHeader(props: Omit<ScreenHeaderProps, 'leading'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backButton = (
    <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
  );
  return <ScreenHeader {...props} leading={backButton} />;
}

/** The header of a tab; Settings follows its `trailing` buttons. */
export function TabHeader({ trailing, ...props }: Omit<ScreenHeaderProps, 'leading'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttons = (
    <Row gap="xs">
      {trailing}
      <IconButton
        icon="cog-outline"
        label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
  return <ScreenHeader {...props} trailing={buttons} />;
}
