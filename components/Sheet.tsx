import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { colors, layout, radii } from '../theme/tokens';
import AppText from './AppText';
import DoubleTapGuardHost, { startDoubleTapGuard } from './DoubleTapGuardHost';
import IconButton from './IconButton';

/** The value of CloseRequestType.BACK_PRESS, an enum that the library does not export. */
const BACK_PRESS_REQUEST = 1;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called once the user has dismissed the sheet. The parent then unmounts it. */
  onClose: () => void;
  /** When set, a dismissal proceeds only if this resolves true. */
  confirmClose?: () => Promise<boolean>;
  /** Set when the sheet is the content of a transparent modal route, which needs no second modal. */
  isRoute?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. Toasts are drawn under it. */
export default function Sheet({
  title,
  subtitle,
  onClose,
  confirmClose,
  isRoute,
  footer,
  children,
}: SheetProps) {
  const sheetRef = useRef<ActionSheetRef>(null);
  // ActionSheet keeps its former position after a rotation, so a width change remounts it.
  const { width } = useWindowDimensions();
  // ActionSheet's swipe gesture keeps the onRequestClose of its first render.
  const latestConfirmClose = useRef(confirmClose);

  useEffect(() => sheetRef.current?.show(), [width]);
  // An unmount uncovers the screen.
  useEffect(() => startDoubleTapGuard, []);
  useEffect(() => {
    latestConfirmClose.current = confirmClose;
  }, [confirmClose]);

  async function requestClose(): Promise<void> {
    if (!latestConfirmClose.current || (await latestConfirmClose.current())) {
      sheetRef.current?.hide();
    }
  }

  function handleCloseRequest(requestType: number): boolean {
    // The navigator handles a route's back press: ActionSheet's own listener outlives an unmount.
    if (isRoute && requestType === BACK_PRESS_REQUEST) {
      return false;
    }
    if (latestConfirmClose.current) {
      requestClose();
    }
    return !latestConfirmClose.current;
  }

  return (
    <ActionSheet
      key={width}
      ref={sheetRef}
      gestureEnabled
      isModal={!isRoute}
      onClose={() => onClose()}
      onRequestClose={handleCloseRequest}
      overlayColor={colors.ink}
      defaultOverlayOpacity={0.45}
      backdropProps={{ 'aria-hidden': true, tabIndex: -1 }}
      ExtraOverlayComponent={<DoubleTapGuardHost />}
      containerStyle={styles.container}
      indicatorStyle={styles.indicator}
    >
      <View className="flex-row items-center pb-2 pl-5 pr-2">
        <View className="flex-1">
          <AppText role="heading" variant="figureSmall" numberOfLines={3} isScaleLimited>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="muted" isScaleLimited>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <IconButton isFlat icon={X} label="Fermer le panneau" onPress={requestClose} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.content}>
        <View className="gap-3 px-5 pb-4 pt-1">{children}</View>
      </ScrollView>
      {footer && <View className="gap-2 px-5 pb-4 pt-1">{footer}</View>}
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    maxWidth: layout.contentMaxWidth,
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  indicator: { width: 40, height: 5, marginTop: 10, backgroundColor: colors.border },
  content: { flexGrow: 0, flexShrink: 1 },
});
