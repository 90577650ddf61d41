/** The frame of a screen: header, safe areas and room for the keyboard. */
import { NavigationRouteContext, useIsFocused, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDevice } from '../app/contexts';
import { UserText } from './app-text';
import { IconButton } from './button';
import { createStyles } from './theme';
import { Touchable } from './touchable';

/** What every screen shows under its header, such as the connection state. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** False for a screen that is reached from the pane beside it. */
export const HasBackButtonContext = createContext(true);

export interface ScreenProps {
  title: string;
  subtitle?: string;
  onPressTitle?: () => void;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** A tab has a large title and no back button, and leaves the bottom inset to the tab bar. */
  isTab?: boolean;
  children: ReactNode;
}

/** Names the route, for the title of the browser's tab. The side pane's screen has no route. */
function useRouteTitle(title: string): void {
  const navigation = useNavigation();
  const hasRoute = useContext(NavigationRouteContext) !== undefined;
  useEffect(() => {
    if (hasRoute) navigation.setOptions({ title });
  }, [hasRoute, navigation, title]);
}

/** Returns the ref of the view that takes the keyboard focus when its screen is shown. */
function useFocusAnchor(): RefObject<View | null> {
  const { keyboard } = useDevice();
  const anchorRef = useRef<View>(null);
  const hasRoute = useContext(NavigationRouteContext) !== undefined;
  const isShown = useIsFocused() && hasRoute;
  useEffect(() => {
    if (isShown && anchorRef.current) keyboard?.recoverFocus(anchorRef.current);
  }, [isShown, keyboard]);
  return anchorRef;
}

function Header({
  title,
  subtitle,
  onPressTitle,
  actions,
  isTab,
}: Omit<ScreenProps, 'children'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasBackButton = useContext(HasBackButtonContext) && !isTab;
  useRouteTitle(title);
  const anchorRef = useFocusAnchor();
  const titles = (
    <>
      <UserText
        role="heading"
        text={title}
        variant={isTab ? 'title' : 'heading'}
        numberOfLines={1}
      />
      {subtitle !== undefined && (
        <UserText text={subtitle} variant="caption" color="secondaryText" numberOfLines={1} />
      )}
    </>
  );
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.headerSurface}>
      <View ref={anchorRef} style={[styles.header, !hasBackButton && styles.insetHeader]}>
        {hasBackButton && (
          <IconButton
            icon={ArrowLeft}
            isDirectional
            color="text"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        {onPressTitle ? (
          <Touchable onPress={onPressTitle} style={styles.titles}>
            {titles}
          </Touchable>
        ) : (
          <View style={styles.titles}>{titles}</View>
        )}
        {actions}
      </View>
    </SafeAreaView>
  );
}

export function Screen({ children, ...header }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { KeyboardSpacer } = useDevice();
  const banner = useContext(ScreenBannerContext);
  return (
    <KeyboardSpacer style={styles.screen}>
      <Header {...header} />
      {banner}
      <SafeAreaView
        edges={header.isTab ? ['left', 'right'] : ['left', 'right', 'bottom']}
        style={styles.screen}
      >
        {children}
      </SafeAreaView>
    </KeyboardSpacer>
  );
}

/** The style of a screen's scrolling content: inset, and limited to a readable width. */
export function useContentStyle(): ViewStyle {
  return useStyles().content;
}

export function ScreenScroll({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useContentStyle()}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  headerSurface: {
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  insetHeader: { paddingStart: spacing.md },
  titles: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
}));
