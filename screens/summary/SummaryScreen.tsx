import sumBy from 'lodash/sumBy';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import Banner from '../../components/Banner';
import ListRow from '../../components/ListRow';
import LoadBoundary from '../../components/LoadBoundary';
import PeriodSelector from '../../components/PeriodSelector';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import { formatCount } from '../../domain/frenchFormat';
import { ANOMALY_SOURCE_LABELS } from '../../domain/frenchLabels';
import { useSummary } from '../../hooks/home/useSummary';
import type { ScreenProps } from '../../navigation/types';
import { formatPeriod } from '../../utils/dateLabels';
import { ANOMALY_SOURCE_ICONS } from '../anomalies/anomalyAppearance';
import { EQUIPMENT_ICONS } from '../equipment/equipmentKinds';
import CompletionRow from './CompletionRow';

export default function SummaryScreen({ navigation }: ScreenProps<'Summary'>) {
  const [dayCount, setDayCount] = useState(7);
  const { summary, range, status } = useSummary(dayCount);
  const { anomalyCounts, alertCounts } = summary;

  return (
    <Screen header={<StackHeader title="Bilan" subtitle={formatPeriod(range)} />}>
      <PeriodSelector dayCounts={[7, 30]} value={dayCount} onChange={setDayCount} />
      <LoadBoundary status={status}>
        <SectionHeader title="Contrôles réalisés" />
        <RowGroup>
          <CompletionRow
            title="Tournées"
            icon={ANOMALY_SOURCE_ICONS.temperature}
            tone="info"
            completion={summary.rounds}
            onPress={() => navigation.navigate('TemperatureLog')}
          />
          <CompletionRow
            title="Contrôles d’huile"
            icon={ANOMALY_SOURCE_ICONS.oil}
            tone="warning"
            completion={summary.oilChecks}
            onPress={() => navigation.navigate('OilHistory')}
          />
          <CompletionRow
            title="Nettoyages"
            icon={ANOMALY_SOURCE_ICONS.cleaning}
            tone="primary"
            completion={summary.cleaning}
            onPress={() => navigation.navigate('CleaningHistory')}
          />
        </RowGroup>

        <SectionHeader
          title="Anomalies"
          caption={`${sumBy(anomalyCounts, 'totalCount')} sur la période`}
        />
        {anomalyCounts.length === 0 ? (
          <Banner tone="success" icon={CircleCheck} message="Aucune anomalie sur la période." />
        ) : (
          <RowGroup>
            {anomalyCounts.map(({ sourceType, totalCount, openCount }) => (
              <ListRow
                key={sourceType}
                icon={ANOMALY_SOURCE_ICONS[sourceType]}
                tone={openCount > 0 ? 'danger' : 'neutral'}
                title={ANOMALY_SOURCE_LABELS[sourceType]}
                subtitle={`${formatCount(totalCount, 'anomalie')}, ${openCount > 0 ? `dont ${formatCount(openCount, 'ouverte')}` : 'aucune ouverte'}`}
                subtitleColor={openCount > 0 ? 'danger' : 'muted'}
                onPress={() => navigation.navigate('AnomalyList', { sourceType, range })}
              />
            ))}
          </RowGroup>
        )}

        {alertCounts.length > 0 && (
          <>
            <SectionHeader title="Équipements à surveiller" />
            <RowGroup>
              {alertCounts.map(({ equipment, alertCount }) => (
                <ListRow
                  key={equipment.id}
                  icon={EQUIPMENT_ICONS[equipment.kind]}
                  tone="warning"
                  title={equipment.name}
                  subtitle={formatCount(alertCount, 'alerte')}
                  onPress={() =>
                    navigation.navigate('EquipmentHistory', { equipmentId: equipment.id, dayCount })
                  }
                />
              ))}
            </RowGroup>
          </>
        )}
      </LoadBoundary>
    </Screen>
  );
}
