import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import isEqual from 'lodash/isEqual';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Sparkline from '../../components/chart/Sparkline';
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
import IconCaption from '../equipment/IconCaption';
import RecordMarks from '../records/RecordMarks';
import { STATUS_BADGES } from './statusBadges';

const SPARKLINE_READING_COUNT = 7;
/** In a narrower window, or with enlarged text, the badge has room for the status only. */
const FULL_BADGE_MIN_WINDOW_WIDTH = 390;
/** A longer name takes a smaller size. */
const MAX_FULL_SIZE_NAME_LENGTH = 32;
const VALUE_COLORS: Partial<Record<EquipmentStatus, ColorName>> = { ok: 'ink', alert: 'danger' };
const LINE_COLORS: Partial<Record<EquipmentStatus, ColorName>> = { ok: 'success', alert: 'danger' };

/** Returns what completes the status: the time of the reading, or that an earlier alert awaits one. */
function formatStatusDetail(item: EquipmentOverview, timeZone: string): string | null {
  const { status, isInRound, currentReading } = item;
  if (currentReading?.status === status) {
    return formatTime(currentReading.takenAt, timeZone);
  }
  return status === 'alert' && isInRound ? STATUS_BADGES.due.label : null;
}

function EquipmentCard({ item }: { item: EquipmentOverview }) {
  const { equipment, status, readings, currentReading } = item;
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isBadgeFull = width >= FULL_BADGE_MIN_WINDOW_WIDTH && fontScale <= 1;
  const lastReading = readings.at(-1);
  const badge = STATUS_BADGES[status];
  const detail = formatStatusDetail(item, useTimeZone());
  const statusLabel = detail ? `${badge.label} · ${detail}` : badge.label;
  const valueLabel = lastReading ? formatTemperature(lastReading.tempC) : 'aucun relevé';
  const valueColor = VALUE_COLORS[status] ?? 'muted';

  return (
    <Pressable
      role="button"
      aria-label={`${equipment.name}, ${valueLabel}, ${statusLabel}`}
      onPress={() => navigation.navigate('ReadingEntry', { equipmentId: equipment.id })}
      style={shadows.card}
      className={clsx(
        'grow rounded-card border-2 bg-surface px-3 pb-3 pt-2.5 active:opacity-70',
        status === 'alert' ? 'border-danger' : 'border-surface',
      )}
    >
      <AppText variant={equipment.name.length > MAX_FULL_SIZE_NAME_LENGTH ? 'label' : 'strong'}>
        {equipment.name}
      </AppText>
      <IconCaption icon={EQUIPMENT_ICONS[equipment.kind]} text={formatLimits(equipment)} />
      {/* Optional lines precede the value, so the values and badges of a row stay aligned. */}
      {detail !== null && !isBadgeFull && <IconCaption icon={Clock} text={detail} />}
      <View className="-mr-1.5">
        {currentReading && <RecordMarks table="tempReadings" record={currentReading} />}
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
      <View className="-mr-3 items-start">
        <Badge {...badge} label={isBadgeFull ? statusLabel : badge.label} />
      </View>
    </Pressable>
  );
}

// Each save and clock tick rebuilds every item, so the props are compared by value.
export default memo(EquipmentCard, isEqual);
