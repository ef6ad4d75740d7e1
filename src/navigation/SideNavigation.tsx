import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Avatar, CountBadge, Icon, Logo, Touchable } from '../components/base';
import { ROLE_LABELS } from '../config/labels';
import { colors } from '../config/theme';
import { useAccount } from '../hooks/useWorkspaceState';
import { findMenuScreen, getScreensForRole } from './screenRegistry';
import { styles } from './SideNavigation.styles';
import type { MenuItem, ScreenDefinition } from './types';
import { useMenuNavigation } from './useMenuNavigation';

type MenuScreen = ScreenDefinition & { menuItem: MenuItem };

function getMenuScreens(screens: ScreenDefinition[], group: MenuItem['group']): MenuScreen[] {
  return screens
    .filter((screen): screen is MenuScreen => screen.menuItem?.group === group)
    .sort((first, second) => first.menuItem.order - second.menuItem.order);
}

function useNoBadge(): number {
  return 0;
}

interface MenuLinkProps {
  screen: MenuScreen;
  isActive: boolean;
  isFocusable: boolean;
  onPress: () => void;
}

function MenuLink({ screen, isActive, isFocusable, onPress }: MenuLinkProps): React.JSX.Element {
  const { icon, useBadgeCount = useNoBadge } = screen.menuItem;
  const count = useBadgeCount();
  const color = isActive ? 'primary' : 'onPrimary';
  return (
    <Touchable
      aria-label={count > 0 ? `${screen.title}, ${count}` : screen.title}
      aria-current={isActive && 'page'}
      accessibilityState={{ selected: isActive }}
      tabIndex={isFocusable ? 0 : -1}
      onPress={onPress}
      style={[styles.item, isActive && styles.activeItem]}
    >
      <Icon name={icon} color={colors[color]} />
      <AppText
        variant="button"
        color={color}
        style={[styles.label, isActive && styles.activeLabel]}
      >
        {screen.title}
      </AppText>
      {count > 0 && <CountBadge count={count} />}
    </Touchable>
  );
}

export function SideNavigation({
  state,
  navigation,
  descriptors,
}: DrawerContentComponentProps): React.JSX.Element {
  const { user, organisation } = useAccount();
  const insets = useSafeAreaInsets();
  const screens = getScreensForRole(user.role);
  const [workspaceRoute] = state.routes;
  const openMenuScreen = useMenuNavigation(workspaceRoute.key);
  const isOpen = useDrawerStatus() === 'open';
  // A closed drawer is only moved off the screen, so the keyboard could still reach it.
  const isShown = isOpen || descriptors[workspaceRoute.key].options.drawerType === 'permanent';
  const routeNames = workspaceRoute.state?.routes.map(route => route.name) ?? [];
  const activeName = routeNames.flatMap(name => findMenuScreen(name)?.name ?? []).at(-1) ?? 'Inbox';

  function renderLinks(menuScreens: MenuScreen[]): React.ReactNode {
    return menuScreens.map(screen => (
      <MenuLink
        key={screen.name}
        screen={screen}
        isFocusable={isShown}
        isActive={screen.name === activeName}
        onPress={() => {
          openMenuScreen(screen.name);
          navigation.closeDrawer();
        }}
      />
    ));
  }

  return (
    <ScrollView
      role="navigation"
      aria-label="Menu"
      aria-hidden={!isShown}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom, marginLeft: insets.left },
      ]}
    >
      <View style={styles.brand}>
        <Logo size={40} />
        <View style={styles.text}>
          <AppText
            variant="screenTitle"
            color="onPrimary"
            allowFontScaling={false}
            style={styles.productName}
          >
            Triplicate
          </AppText>
          <AppText variant="caption" color="onDrawerMuted" numberOfLines={2}>
            {organisation.name}
          </AppText>
        </View>
      </View>
      {renderLinks(getMenuScreens(screens, 'work'))}
      {user.role === 'admin' && (
        <AppText variant="overline" color="onDrawerMuted" style={styles.groupTitle}>
          Admin
        </AppText>
      )}
      {renderLinks(getMenuScreens(screens, 'admin'))}
      <View style={styles.spacer} />
      {renderLinks(getMenuScreens(screens, 'footer'))}
      <View style={styles.user}>
        <Avatar name={user.displayName} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" color="onPrimary" numberOfLines={1}>
            {user.displayName}
          </AppText>
          <AppText variant="caption" color="onDrawerMuted">
            {ROLE_LABELS[user.role]}
          </AppText>
        </View>
      </View>
    </ScrollView>
  );
}
