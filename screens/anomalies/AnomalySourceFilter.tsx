import union from 'lodash/union';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import Chip from '../../components/Chip';
import { ANOMALY_SOURCE_TYPES, type AnomalySourceType } from '../../domain/enums';
import { ANOMALY_SOURCE_LABELS } from '../../domain/frenchLabels';
import { ANOMALY_SOURCE_ICONS } from './anomalyAppearance';

interface AnomalySourceFilterProps {
  /** undefined selects every module. */
  value: AnomalySourceType | undefined;
  onChange: (value: AnomalySourceType | undefined) => void;
}

export default function AnomalySourceFilter({ value, onChange }: AnomalySourceFilterProps) {
  // The initial value comes second, so it is visible without scrolling.
  const [sourceTypes] = useState(() => union([undefined, value], ANOMALY_SOURCE_TYPES));
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-5">
      <View role="radiogroup" aria-label="Module" className="flex-row gap-2 px-5">
        {sourceTypes.map(sourceType => (
          <Chip
            key={sourceType ?? 'all'}
            label={sourceType ? ANOMALY_SOURCE_LABELS[sourceType] : 'Toutes'}
            icon={sourceType && ANOMALY_SOURCE_ICONS[sourceType]}
            isSelected={sourceType === value}
            onPress={() => onChange(sourceType)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
