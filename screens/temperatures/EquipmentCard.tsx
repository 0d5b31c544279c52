import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Sparkline from '../../components/chart/Sparkline';
import Icon from '../../components/Icon';
import {
  formatDecimal,
  formatLimits,
  formatTemperature,
  formatTime,
} from '../../domain/frenchFormat';
import { useTimeZone } from '../../hooks/useEstablishment';
import type { EquipmentOverview, EquipmentStatus } from '../../services/selectors/temperatures';
import { shadows, type ColorName } from '../../theme/tokens';
import { EQUIPMENT_ICONS } from '../equipment/equipmentKinds';
import RecordMarks from '../records/RecordMarks';
import { STATUS_BADGES } from './statusBadges';

const SPARKLINE_READING_COUNT = 7;
/** In a narrower window the badge has no room for the time of the reading. */
const BADGE_TIME_MIN_WINDOW_WIDTH = 390;
const VALUE_COLORS: Partial<Record<EquipmentStatus, ColorName>> = { ok: 'ink', alert: 'danger' };
const LINE_COLORS: Partial<Record<EquipmentStatus, ColorName>> = { ok: 'success', alert: 'danger' };

function EquipmentCard({ item }: { item: EquipmentOverview }) {
  const { equipment, status, isInRound, readings, currentReading } = item;
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const hasRoomForTime = useWindowDimensions().width >= BADGE_TIME_MIN_WINDOW_WIDTH;
  const lastReading = readings.at(-1);
  const badge = STATUS_BADGES[status];
  const time =
    currentReading?.status === status ? formatTime(currentReading.takenAt, timeZone) : null;
  const badgeLabel = time && hasRoomForTime ? `${badge.label} · ${time}` : badge.label;
  const valueLabel = lastReading ? formatTemperature(lastReading.tempC) : 'aucun relevé';
  const valueColor = VALUE_COLORS[status] ?? 'muted';

  return (
    <Pressable
      role="button"
      aria-label={`${equipment.name}, ${valueLabel}, ${badgeLabel}`}
      onPress={() => navigation.navigate('ReadingEntry', { equipmentId: equipment.id })}
      style={shadows.card}
      className={clsx(
        'grow rounded-card border-2 bg-surface px-3 pb-3 pt-2.5 active:opacity-70',
        status === 'alert' ? 'border-danger' : 'border-surface',
      )}
    >
      <AppText variant="strong">
        {equipment.name}
      </AppText>
      <View className="flex-row items-center gap-1">
        <Icon icon={EQUIPMENT_ICONS[equipment.kind]} color="muted" size={14} />
        <AppText variant="caption" color="muted" className="shrink">
          {formatLimits(equipment)}
        </AppText>
      </View>
      <View className="mb-1 mt-auto flex-row items-center justify-between gap-1 pt-0.5">
        <AppText variant="figure" color={valueColor} isScaleLimited>
          {lastReading ? formatDecimal(lastReading.tempC) : '—'}
          <AppText font="serif" color={valueColor} isScaleLimited>
            {' °C'}
          </AppText>
        </AppText>
        <Sparkline
          values={readings.slice(-SPARKLINE_READING_COUNT).map(reading => reading.tempC)}
          color={LINE_COLORS[status] ?? 'muted'}
        />
      </View>
      <View className="-mr-3 items-start gap-1">
        <Badge {...badge} label={badgeLabel} />
        {time !== null && !hasRoomForTime && (
          <AppText variant="caption" color="muted" isScaleLimited>{`Relevé à ${time}`}</AppText>
        )}
        {status === 'alert' && isInRound && !currentReading && <Badge {...STATUS_BADGES.due} />}
      </View>
      {currentReading && <RecordMarks table="tempReadings" record={currentReading} />}
    </Pressable>
  );
}

// Each save and clock tick rebuilds every item, so the props are compared by value.
export default memo(EquipmentCard, isEqual);
