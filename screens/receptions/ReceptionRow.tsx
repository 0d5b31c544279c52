import { useNavigation } from '@react-navigation/native';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { memo } from 'react';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import {
  formatCount,
  formatDateTime,
  formatTemperature,
  formatTime,
} from '../../domain/frenchFormat';
import { isDeliveryTooWarm } from '../../domain/reception';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useSupplierName } from '../../hooks/traceability/useSuppliers';
import type { Reception } from '../../services/api/types';
import RecordMarks from '../records/RecordMarks';
import { CATEGORY_ICONS, DECISION_BADGES } from './receptionAppearance';

const MAX_LISTED_PRODUCT_COUNT = 3;

interface ReceptionRowProps {
  reception: Reception;
  /** What the rows of the list share, which a row does not repeat. */
  variant: 'day' | 'supplier' | 'lot';
}

function formatProducts({ items }: Reception): string {
  const names = items.slice(0, MAX_LISTED_PRODUCT_COUNT).map(item => item.productName);
  const otherCount = items.length - names.length;
  return names.join(', ') + (otherCount > 0 ? ` et ${formatCount(otherCount, 'autre')}` : '');
}

function ReceptionRow({ reception, variant }: ReceptionRowProps) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const supplierName = useSupplierName(reception.supplierId);
  const { receivedAt, tempC } = reception;
  const products = formatProducts(reception);
  const dateTime = formatDateTime(receivedAt, timeZone);
  const textsByVariant = {
    day: { title: supplierName, subtitle: `${formatTime(receivedAt, timeZone)} · ${products}` },
    supplier: { title: dateTime, subtitle: products },
    lot: { title: supplierName, subtitle: `${dateTime} · ${products}` },
  };
  const isTooWarm = isDeliveryTooWarm(reception);
  return (
    <ListRow
      {...textsByVariant[variant]}
      icon={CATEGORY_ICONS[reception.category]}
      onPress={() => navigation.navigate('ReceptionDetail', { receptionId: reception.id })}
    >
      <View className="mt-1.5 flex-row flex-wrap gap-1">
        <Badge {...DECISION_BADGES[reception.decision]} />
        {tempC !== null && (
          <Badge
            icon={Thermometer}
            tone={isTooWarm ? 'danger' : 'neutral'}
            label={isTooWarm ? `Alerte · ${formatTemperature(tempC)}` : formatTemperature(tempC)}
          />
        )}
      </View>
      <RecordMarks table="receptions" record={reception} recordedAt={receivedAt} />
    </ListRow>
  );
}

export default memo(ReceptionRow);
