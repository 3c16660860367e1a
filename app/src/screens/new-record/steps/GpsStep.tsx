import { TARGET_ACCURACY_M } from '@catch/client/entry/gps';
import type { RecordPosition } from '@catch/domain/records/record';
import { SECOND_MS } from '@catch/domain/time';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Satellite from 'lucide-react-native/icons/satellite';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordMap } from '../../../records/RecordMap';
import { useClient, useServices } from '../../../state/app-context';
import { Button } from '../../../ui/Button';
import { Column, Row } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { tones } from '../../../ui/theme';
import { GpsContext } from '../use-gps-capture';
import { Prompt } from './Prompt';
import { NextButton, StepFrame } from './StepFrame';

const STATE_STYLES = {
  searching: { icon: Satellite, tone: 'info' },
  ok: { icon: CircleCheck, tone: 'success' },
  low: { icon: TriangleAlert, tone: 'warning' },
  unavailable: { icon: TriangleAlert, tone: 'warning' },
} as const;

function useGpsState({ gpsStatus }: RecordPosition): keyof typeof STATE_STYLES {
  const { deadlineMs } = use(GpsContext);
  return gpsStatus === 'unavailable' && deadlineMs !== undefined ? 'searching' : gpsStatus;
}

export function GpsStep({ position }: { position: RecordPosition }) {
  const { t } = useTranslation();
  const { openSettings } = useServices().location;
  const gps = use(GpsContext);
  const state = useGpsState(position);
  const { gpsAccuracyM = Infinity } = position;
  const needsRetry = state !== 'ok' && gps.deadlineMs === undefined;

  return (
    <StepFrame action={<NextButton />}>
      <Prompt picture="gps" text={t('entry.gps.prompt')} />
      <Column gap="sm">
        <GpsStatus position={position} />
        <ProgressBar
          label={t('entry.gps.strength')}
          fraction={Math.sqrt(TARGET_ACCURACY_M / gpsAccuracyM)}
          colour={tones[STATE_STYLES[state].tone].foreground}
        />
      </Column>
      {state === 'searching' && <Notice message={t('entry.gps.searchingHint')} />}
      {(state === 'ok' || state === 'low') && <RecordMap position={position} />}
      {state === 'unavailable' && (
        <Notice
          tone="warning"
          message={gps.isDenied ? t('entry.gps.denied') : t('entry.gps.unavailable')}
        >
          {openSettings && gps.retry && (
            <Button icon={Settings} label={t('entry.gps.openSettings')} onPress={openSettings} />
          )}
        </Notice>
      )}
      {needsRetry && gps.retry && (
        <Button icon={RefreshCw} label={t('common.retry')} onPress={gps.retry} />
      )}
    </StepFrame>
  );
}

/** The state of the fix as shape, word and colour, with the countdown while the search runs. */
export function GpsStatus({ position }: { position: RecordPosition }) {
  const { t } = useTranslation();
  const { deadlineMs } = use(GpsContext);
  const state = useGpsState(position);
  return (
    <Row wrap gap="xs" justify="space-between" testID="gps-status">
      <Tag label={t(`entry.gps.states.${state}`)} {...STATE_STYLES[state]} />
      {deadlineMs !== undefined && <Countdown deadlineMs={deadlineMs} />}
    </Row>
  );
}

function Countdown({ deadlineMs }: { deadlineMs: number }) {
  const { t } = useTranslation();
  const { device } = useClient();
  const [nowMs, setNowMs] = useState(() => device.readClock().nowMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(device.readClock().nowMs), SECOND_MS);
    return () => clearInterval(timer);
  }, [device]);
  const seconds = Math.max(0, Math.ceil((deadlineMs - nowMs) / SECOND_MS));
  return <Text variant="label">{t('entry.gps.countdown', { seconds })}</Text>;
}
