import type { CatchResults, SiteResults } from '@catch/domain/api/summary';
import Lock from 'lucide-react-native/icons/lock';
import Presentation from 'lucide-react-native/icons/presentation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChartCard, ChartCardRow } from '../../charts/ChartCard';
import { Pictogram } from '../../charts/Pictogram';
import { RankedBars } from '../../charts/RankedBars';
import { useFormatters } from '../../i18n/formatters';
import { Picture } from '../../pictures/Picture';
import { useRecordText } from '../../records/use-record-text';
import { useProfile, useView } from '../../state/app-context';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Select } from '../../ui/Select';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/text-scale';
import { Tile } from '../../ui/Tile';
import { fillMonths } from './chart-series';
import { useSpeciesBars } from './use-species-bars';

/** Leaves part of a third tile in view on a phone, which shows that the row scrolls. */
const TILE_WIDTH = 124;

/** For a village meeting. It reads the synced copy, so it needs no signal. */
export function ResultsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('results.title')} width="wide">
      <ResultsContent />
    </Screen>
  );
}

function ResultsContent() {
  const { t } = useTranslation();
  const { sharesResults } = useProfile().organisation;
  const results = useView('results');
  if (!sharesResults)
    return (
      <EmptyState
        icon={Lock}
        title={t('results.notSharedTitle')}
        message={t('results.notSharedMessage')}
      />
    );
  if (!results?.asOf || results.sites.length === 0)
    return (
      <EmptyState
        icon={Presentation}
        title={t('results.emptyTitle')}
        message={t('results.emptyMessage')}
      />
    );
  return <SiteResultsView sites={results.sites} asOf={results.asOf} />;
}

function SiteResultsView({ sites, asOf }: { sites: SiteResults['sites']; asOf: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { getSiteName } = useRecordText();
  const [siteId, setSiteId] = useState<string>();
  const [group, setGroup] = useState<string | null>(null);
  const site = sites.find(({ landingSiteId }) => landingSiteId === siteId) ?? sites[0]!;
  const selected = site.groups.find((results) => results.group === group) ?? site.groups[0]!;
  return (
    <>
      <Column gap="xs">
        {sites.length > 1 ? (
          <Select
            label={t('results.site')}
            options={sites.map(({ landingSiteId }) => ({
              value: landingSiteId,
              label: getSiteName(landingSiteId),
            }))}
            value={site.landingSiteId}
            onChange={setSiteId}
          />
        ) : (
          <Text variant="prompt">{getSiteName(site.landingSiteId)}</Text>
        )}
        <Text variant="caption">{t('summary.asOf', { date: formatDate(asOf) })}</Text>
      </Column>
      <GroupTiles groups={site.groups} selected={selected} onSelect={setGroup} />
      <GroupCharts {...selected} />
    </>
  );
}

interface GroupTilesProps {
  groups: CatchResults[];
  selected: CatchResults;
  onSelect: (group: string | null) => void;
}

function GroupTiles({ groups, selected, onSelect }: GroupTilesProps) {
  const { t } = useTranslation();
  const createSpeciesBars = useSpeciesBars();
  const width = TILE_WIDTH * useTextScale();

  // A group has no name of its own in the local language, so its heaviest species names it.
  function getGroupName({ group, species }: CatchResults): string {
    if (group === null) return t('results.allCatch');
    const name = createSpeciesBars(species.slice(0, 1))[0]!.label;
    return species.length > 1 ? t('results.andOthers', { name }) : name;
  }

  return (
    <ScrollView horizontal style={styles.tiles}>
      <Row role="radiogroup" aria-label={t('results.group')} align="stretch" gap="sm">
        {groups.map((results) => (
          <View key={results.group} style={{ width }}>
            <Tile
              role="radio"
              label={getGroupName(results)}
              picture={<Picture name={results.group ?? 'mixed'} />}
              selected={results === selected}
              onPress={() => onSelect(results.group)}
            />
          </View>
        ))}
      </Row>
    </ScrollView>
  );
}

function GroupCharts({ group, months, species }: CatchResults) {
  const { t } = useTranslation();
  const { formatMonth, formatNumber, formatWeight } = useFormatters();
  const createSpeciesBars = useSpeciesBars();
  const monthBars = fillMonths(months).map(({ month, row }) => ({
    key: month,
    label: formatMonth(month),
    value: row?.kgPerFisherTrip ?? 0,
    valueText: row ? formatWeight(row.kgPerFisherTrip) : '',
    note: row
      ? t('summary.trips', { count: row.tripCount, formattedCount: formatNumber(row.tripCount) })
      : t('results.tooFew'),
  }));
  const tooFewMessage = <Text>{t('results.tooFew')}</Text>;
  return (
    <ChartCardRow>
      <ChartCard title={t('results.catchPerFisher')} caption={t('results.catchPerFisherUnit')}>
        {months.length > 0 ? (
          <Pictogram
            label={t('results.catchPerFisher')}
            items={monthBars}
            picture={group ?? 'fish'}
            formatUnit={formatWeight}
          />
        ) : (
          tooFewMessage
        )}
      </ChartCard>
      <ChartCard title={t('results.mainSpecies')} caption={t('results.mainSpeciesUnit')}>
        {species.length > 0 ? (
          <RankedBars
            label={t('results.mainSpecies')}
            items={createSpeciesBars(species)}
            size="large"
          />
        ) : (
          tooFewMessage
        )}
      </ChartCard>
    </ChartCardRow>
  );
}

const styles = StyleSheet.create({
  tiles: { flexGrow: 0 },
});
