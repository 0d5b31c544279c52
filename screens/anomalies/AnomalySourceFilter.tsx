import union from 'lodash/union';
import { useState } from 'react';
import { ANOMALY_SOURCE_TYPES, type AnomalySourceType } from '../../domain/enums';
import { ANOMALY_SOURCE_LABELS } from '../../domain/frenchLabels';
import { ANOMALY_SOURCE_ICONS } from './anomalyAppearance';
import ScrollingChips from './ScrollingChips';

interface AnomalySourceFilterProps {
  /** undefined selects every module. */
  value: AnomalySourceType | undefined;
  onChange: (value: AnomalySourceType | undefined) => void;
}

export default function AnomalySourceFilter({ value, onChange }: AnomalySourceFilterProps) {
  // The initial value comes second, so it is visible without scrolling.
  const [sourceTypes] = useState(() => union([undefined, value], ANOMALY_SOURCE_TYPES));
  const choices = sourceTypes.map(sourceType => ({
    value: sourceType,
    label: sourceType ? ANOMALY_SOURCE_LABELS[sourceType] : 'Toutes',
    icon: sourceType && ANOMALY_SOURCE_ICONS[sourceType],
  }));
  return <ScrollingChips label="Module" choices={choices} value={value} onChange={onChange} />;
}
