import { addMonths } from '@catch/domain/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/formatters';
import { Button } from './Button';
import { Row } from './layout';
import { Heading } from './Text';

interface MonthStepperProps {
  /** YYYY-MM. */
  month: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, onChange }: MonthStepperProps) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();

  return (
    <Row justify="space-between">
      <Button
        label={t('common.previousMonth')}
        icon={ChevronLeft}
        iconPosition="only"
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Heading variant="strong" aria-level={2} align="center">
        {formatMonth(month)}
      </Heading>
      <Button
        label={t('common.nextMonth')}
        icon={ChevronRight}
        iconPosition="only"
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
