import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeError } from '../i18n/describe-error';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useIsCompact } from './text-scale';
import { sizes, spacing, tones, type Tone } from './theme';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Details or actions, below the message. */
  children?: ReactNode;
}

export function Notice({ message, tone = 'info', icon = TONE_ICONS[tone], children }: NoticeProps) {
  const isCompact = useIsCompact();
  const { foreground, background } = tones[tone];
  return (
    <Column
      role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: background }]}
    >
      <Row align="flex-start" wrap={isCompact}>
        <Icon icon={icon} colour={foreground} />
        <Text colour={foreground}>{message}</Text>
      </Row>
      {children}
    </Column>
  );
}

/** Explains a failed command or request. Draws nothing while there is no `error`. */
export function ErrorNotice({ error, children }: { error: unknown; children?: ReactNode }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice tone="danger" message={describeError(error, t)}>
      {children}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: sizes.radius },
});
