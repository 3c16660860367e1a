import { TARGET_ACCURACY_M } from '@catch/client/entry/gps';
import { SECOND_MS } from '@catch/domain/time';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Satellite from 'lucide-react-native/icons/satellite';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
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
import { useStepper } from '../stepper-context';
import { Prompt } from './Prompt';
import { NextButton, StepFrame } from './StepFrame';

const STATE_STYLES = {
  searching: { icon: Satellite, tone: 'info' },
  ok: { icon: CircleCheck, tone: 'success' },
  low: { icon: TriangleAlert, tone: 'warning' },
  unavailable: { icon: TriangleAlert, tone: 'warning' },
} as const;

function useGpsState(): keyof typeof STATE_STYLES {
  const { draft, gps } = useStepper();
  const { gpsStatus } = draft.position;
  return gpsStatus === 'unavailable' && gps?.deadlineMs !== undefined ? 'searching' : gpsStatus;
}

export function GpsStep() {
  const { t } = useTranslation();
  const { openSettings } = useServices().location;
  const { draft, gps = {} } = useStepper();
  const state = useGpsState();
  const { gpsAccuracyM = Infinity } = draft.position;
  const needsRetry = state !== 'ok' && gps.deadlineMs === undefined;

  return (
    <StepFrame action={<NextButton />}>
      <Prompt picture="gps" text={t('entry.gps.prompt')} />
      <Column gap="sm">
        <GpsStatus />
        <ProgressBar
          label={t('entry.gps.strength')}
          fraction={Math.sqrt(TARGET_ACCURACY_M / gpsAccuracyM)}
          colour={tones[STATE_STYLES[state].tone].foreground}
        />
      </Column>
      {state === 'searching' && <Notice message={t('entry.gps.searchingHint')} />}
      {(state === 'ok' || state === 'low') && <RecordMap position={draft.position} />}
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
export function GpsStatus() {
  const { t } = useTranslation();
  const deadlineMs = useStepper().gps?.deadlineMs;
  const state = useGpsState();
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
