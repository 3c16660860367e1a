import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useLayoutEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Column, Row } from './layout';
import { Heading } from './Text';
import { colours, contentWidths, sizes, spacing } from './theme';

interface ScreenPartProps {
  /** `tab` sits above the tab bar. Only `stacked` has a Back button. */
  kind?: 'stacked' | 'tab' | 'root';
  width?: keyof typeof contentWidths;
  children: ReactNode;
}

interface ScreenFrameProps extends ScreenPartProps {
  title: string;
  /** Replaces the Back button's default action. */
  onBack?: () => void;
  /** Shown at the end of the header. */
  headerAccessory?: ReactNode;
  /** Fixed below the header, at full width. */
  banner?: ReactNode;
}

interface ScreenBodyProps extends ScreenPartProps {
  /** Fixed at the bottom, within reach of a thumb. */
  footer?: ReactNode;
  /** False when the content scrolls itself, as a `List` does. */
  scrolls?: boolean;
}

/** The layout of every screen. One with several pages uses its two parts separately. */
export function Screen({
  footer,
  scrolls,
  children,
  ...frameProps
}: ScreenFrameProps & ScreenBodyProps) {
  const { kind, width } = frameProps;
  return (
    <ScreenFrame {...frameProps}>
      <ScreenBody kind={kind} width={width} footer={footer} scrolls={scrolls}>
        {children}
      </ScreenBody>
    </ScreenFrame>
  );
}

/** The header, safe areas and keyboard avoidance around a `ScreenBody`. */
export function ScreenFrame({
  title,
  kind = 'stacked',
  width = 'narrow',
  onBack,
  headerAccessory,
  banner,
  children,
}: ScreenFrameProps) {
  const insets = useScreenInsets(kind);
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise remain as a gap above it.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <Row gap="none" style={[styles[width], styles.headerRow]}>
          {kind === 'stacked' && <BackButton onBack={onBack} />}
          <Heading
            colour={colours.surface}
            style={[styles.title, kind !== 'stacked' && styles.leadingTitle]}
          >
            {title}
          </Heading>
          {headerAccessory}
        </Row>
      </View>
      {banner}
      {children}
    </KeyboardAvoidingView>
  );
}

/** A new `contentKey` scrolls the content back to its top. */
export function ScreenBody({
  kind,
  width = 'narrow',
  footer,
  scrolls = true,
  contentKey,
  children,
}: ScreenBodyProps & { contentKey?: string }) {
  const bottomPadding = { paddingBottom: useScreenInsets(kind).bottom };
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentKeyRef = useRef(contentKey);
  useLayoutEffect(() => {
    if (contentKeyRef.current === contentKey) return;
    contentKeyRef.current = contentKey;
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);

  return (
    <>
      {scrolls ? (
        <ScrollView
          ref={scrollViewRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles[width], styles.content]}
        >
          {children}
        </ScrollView>
      ) : (
        <Column fill gap="none" style={styles[width]}>
          {children}
        </Column>
      )}
      {footer ? (
        <View style={[styles.footer, bottomPadding]}>
          <Column gap="sm" style={[styles[width], styles.footerContent]}>
            {footer}
          </Column>
        </View>
      ) : (
        <View style={bottomPadding} />
      )}
    </>
  );
}

function BackButton({ onBack }: Pick<ScreenFrameProps, 'onBack'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('common.goBack')}
      variant="header"
      icon={ArrowLeft}
      iconPosition="only"
      onPress={onBack ?? (() => navigation.goBack())}
    />
  );
}

/** The tab bar takes the bottom inset of a `tab` screen. */
function useScreenInsets(kind: ScreenPartProps['kind']) {
  const insets = useSafeAreaInsets();
  return kind === 'tab' ? { ...insets, bottom: 0 } : insets;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.sand },
  narrow: { width: '100%', maxWidth: contentWidths.narrow, alignSelf: 'center' },
  wide: { width: '100%', maxWidth: contentWidths.wide, alignSelf: 'center' },
  header: { backgroundColor: colours.sea },
  headerRow: { minHeight: sizes.target, paddingRight: spacing.sm },
  title: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.sm },
  leadingTitle: { paddingLeft: spacing.lg },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.lg },
  footer: { backgroundColor: colours.surface, borderTopWidth: 1, borderTopColor: colours.dune },
  footerContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
