import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import { getBusinessDate } from '../../domain/businessDay';
import { evaluateOilCheck } from '../../domain/oil';
import { getBathAgeDays, getLastCriteria, type PastOilBath } from '../../domain/oilBaths';
import { useTimeZone } from '../../hooks/useEstablishment';
import type { OilLog } from '../../services/api/types';
import { formatDatePattern } from '../../utils/dateLabels';
import { formatBathDuration, listCriteriaLabels } from '../../utils/oilLabels';
import { OIL_STATUS_BADGES } from './oilAppearance';

/** A past bath with its duration and last value. It opens the change that ended the bath. */
export default function OilBathRow({ bath }: { bath: PastOilBath<OilLog> }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const { startChange, endChange } = bath;
  const criteria = getLastCriteria(bath);
  const [lastValue] = listCriteriaLabels(criteria);

  function formatChangeDate({ loggedAt }: OilLog): string {
    return formatDatePattern(getBusinessDate(loggedAt, timeZone), 'dd/MM');
  }

  return (
    <ListRow
      title={formatBathDuration(getBathAgeDays(bath, endChange.loggedAt, timeZone))}
      subtitle={
        startChange
          ? `Du ${formatChangeDate(startChange)} au ${formatChangeDate(endChange)}`
          : `Jusqu’au ${formatChangeDate(endChange)}`
      }
      trailing={
        lastValue === undefined ? (
          <Badge tone="neutral" label="Aucun contrôle" />
        ) : (
          <Badge {...OIL_STATUS_BADGES[evaluateOilCheck(criteria)]} label={upperFirst(lastValue)} />
        )
      }
      onPress={() => navigation.navigate('OilLogDetail', { oilLogId: endChange.id })}
    />
  );
}
