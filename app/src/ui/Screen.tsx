import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Column, Row } from './layout';
import { Heading } from './Text';
import { colours, contentWidths, sizes, spacing } from './theme';

interface ScreenProps {
  title: string;
  /** `tab` sits above the tab bar. Only `stacked` has a Back button. */
  kind?: 'stacked' | 'tab' | 'root';
  width?: keyof typeof contentWidths;
  /** Replaces the Back button's default action. */
  onBack?: () => void;
  /** Shown at the end of the header. */
  headerAccessory?: ReactNode;
  /** Fixed below the header, at full width. */
  banner?: ReactNode;
  /** Fixed at the bottom, within reach of a thumb. */
  footer?: ReactNode;
  /** False when the content scrolls itself, as a `List` does. */
  scrolls?: boolean;
  children: ReactNode;
}

/** The frame of every screen: header, safe areas, keyboard avoidance and scrolling. */
export function Screen({
  title,
  kind = 'stacked',
  width = 'narrow',
  onBack,
  headerAccessory,
  banner,
  footer,
  scrolls = true,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const centred = [styles.centred, { maxWidth: contentWidths[width] }];
  const bottomInset = kind === 'tab' ? 0 : insets.bottom;
  const safeArea = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer ? 0 : bottomInset,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise remain as a gap above it.
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View role="main" style={[styles.screen, safeArea]}>
        <View style={[styles.header, { paddingTop: insets.top }]}>
          <Row gap="none" style={[centred, styles.headerRow]}>
            {kind === 'stacked' && (
              <Button
                label={t('common.goBack')}
                variant="header"
                icon={ArrowLeft}
                iconPosition="only"
                onPress={onBack ?? (() => navigation.goBack())}
              />
            )}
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
        {scrolls ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[centred, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <Column fill gap="none" style={centred}>
            {children}
          </Column>
        )}
        {footer ? (
          <View style={[styles.footer, { paddingBottom: bottomInset }]}>
            <Column gap="sm" style={[centred, styles.footerContent]}>
              {footer}
            </Column>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.sand },
  centred: { width: '100%', alignSelf: 'center' },
  header: { backgroundColor: colours.sea },
  headerRow: { minHeight: sizes.target, paddingRight: spacing.sm },
  title: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.sm },
  leadingTitle: { paddingLeft: spacing.lg },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.lg },
  footer: { backgroundColor: colours.surface, borderTopWidth: 1, borderTopColor: colours.dune },
  footerContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
