import { useNavigation } from '@react-navigation/native';
import Badge from '../../components/Badge';
import { ALERT_STYLE } from '../../components/badgeStyles';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { formatDate, NBSP } from '../../domain/frenchFormat';
import { isUseByPassed } from '../../domain/reception';
import { useCalendarDate } from '../../hooks/useCalendarDate';
import type { Reception } from '../../services/api/types';

export default function ReceivedItems({ reception }: { reception: Reception }) {
  const navigation = useNavigation();
  const receivedOn = useCalendarDate(reception.receivedAt);
  return (
    <RowGroup>
      {reception.items.map(({ productName, lot, useBy }, index) => (
        <ListRow
          key={index}
          title={productName}
          subtitle={[lot && `Lot${NBSP}${lot}`, useBy && `DLC${NBSP}${formatDate(useBy)}`]
            .filter(Boolean)
            .join(' · ')}
          onPress={lot ? () => navigation.navigate('Lot', { lot }) : undefined}
        >
          {isUseByPassed(useBy, receivedOn) && (
            <Badge
              {...ALERT_STYLE}
              label="DLC dépassée à la réception"
              className="mt-1 self-start"
            />
          )}
        </ListRow>
      ))}
    </RowGroup>
  );
}
