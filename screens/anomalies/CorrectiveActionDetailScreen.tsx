import AppText from '../../components/AppText';
import DetailRow from '../../components/DetailRow';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { formatDateTime } from '../../domain/frenchFormat';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useUserNames } from '../../hooks/useUsers';
import type { ScreenProps } from '../../navigation/types';
import { formatActionTitle } from '../../utils/actionLabels';
import PhotoPreview from '../photos/PhotoPreview';
import RecordDetail from '../records/RecordDetail';
import RecordLoader from '../records/RecordLoader';
import RecordMarks from '../records/RecordMarks';
import AnomalyLink from './AnomalyLink';
import { CORRECTIVE_ACTION_ICONS } from './correctiveActionChoices';

export default function CorrectiveActionDetailScreen({
  navigation,
  route,
}: ScreenProps<'CorrectiveActionDetail'>) {
  const { actionId } = route.params;
  const timeZone = useTimeZone();
  const getUserName = useUserNames();
  return (
    <RecordLoader table="correctiveActions" recordId={actionId}>
      {action => (
        <RecordDetail
          table="correctiveActions"
          record={action}
          title="Détail de l’action"
          onEdit={editReason =>
            navigation.navigate('CorrectiveActionEdit', { actionId, editReason })
          }
        >
          <RowGroup>
            <ListRow
              icon={CORRECTIVE_ACTION_ICONS[action.type]}
              title={formatActionTitle(action.type)}
            >
              <RecordMarks
                hasRefusalBanner
                table="correctiveActions"
                record={action}
                recordedAt={action.at}
              />
            </ListRow>
            <AppText className="py-3.5">{action.description}</AppText>
            <DetailRow label="Faite par" value={getUserName(action.userId)} />
            <DetailRow label="Date" value={formatDateTime(action.at, timeZone)} />
          </RowGroup>
          {action.photoKey !== null && (
            <PhotoPreview photoKey={action.photoKey} label="Photo de l’action" />
          )}
          <AnomalyLink anomalyId={action.anomalyId} />
        </RecordDetail>
      )}
    </RecordLoader>
  );
}
