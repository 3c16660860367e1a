import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Row } from './layout';
import { ErrorNotice } from './Notice';
import { Heading, Text } from './Text';
import { useIsCompact } from './text-scale';
import { colours, sizes, spacing } from './theme';

const MAX_WIDTH = 560;

interface DialogProps {
  title: string;
  /** Called for the close button, Escape and Android's Back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal dialog, open for as long as it is mounted. */
export function Dialog({ title, onClose, children }: DialogProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.dialog,
            { marginTop: insets.top + spacing.md, marginBottom: insets.bottom + spacing.md },
          ]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Row justify="space-between" gap="xs" style={isCompact && styles.compactHeader}>
              <Heading>{title}</Heading>
              <Button
                label={t('common.close')}
                variant="quiet"
                icon={X}
                iconPosition="only"
                onPress={onClose}
                style={styles.closeButton}
              />
            </Row>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmDialogProps extends Omit<DialogProps, 'children'> {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  destructive?: boolean;
  busy?: boolean;
  error?: unknown;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  onConfirm,
  destructive,
  busy,
  error,
  ...dialogProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps}>
      <Text>{message}</Text>
      <ErrorNotice error={error} />
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        busy={busy}
        onPress={onConfirm}
      />
      <Button label={t('common.cancel')} onPress={dialogProps.onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    backgroundColor: colours.scrim,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    backgroundColor: colours.sand,
    borderRadius: sizes.radius,
    overflow: 'hidden',
  },
  content: { padding: spacing.lg, gap: spacing.md },
  compactHeader: { flexWrap: 'wrap-reverse' },
  closeButton: { margin: -spacing.sm, marginLeft: 'auto', alignSelf: 'flex-start' },
});
