import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui';

export function BackToRoomsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="secondary"
      label={t('rooms.backToRooms')}
      onPress={() => navigation.popTo('Home', { screen: 'Rooms' })}
    />
  );
}
