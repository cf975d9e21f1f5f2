import { IconButton, Page, TitleBar, type TitleBarProps } from '@chalkmark/ui';
import { DrawerActions, useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

type ScreenFrameProps = PropsWithChildren<Pick<TitleBarProps, 'title' | 'caption' | 'actions'>>;

/** A page whose title bar has the menu button in the drawer, and the back button elsewhere. */
export function ScreenFrame({ title, caption, actions, children }: ScreenFrameProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isTopLevel = navigation.getState()?.type === 'drawer';

  function openMenu(): void {
    Keyboard.dismiss();
    navigation.dispatch(DrawerActions.openDrawer());
  }

  const leading = isTopLevel ? (
    <IconButton label={t('navigation.openMenu')} icon={Menu} onPress={openMenu} />
  ) : (
    <IconButton
      label={t('navigation.back')}
      icon={ChevronLeft}
      onPress={() => navigation.goBack()}
    />
  );
  return (
    <Page isActive={isFocused}>
      <TitleBar
        title={title}
        caption={caption}
        actions={actions}
        isTopLevel={isTopLevel}
        leading={leading}
      />
      {children}
    </Page>
  );
}
