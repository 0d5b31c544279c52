import type { ScreenProps } from '../../navigation/types';
import RecordLoader from '../records/RecordLoader';
import LabelDetail from './LabelDetail';

export default function LabelDetailScreen({ route }: ScreenProps<'LabelDetail'>) {
  return (
    <RecordLoader table="labelPhotos" recordId={route.params.labelId}>
      {label => <LabelDetail label={label} />}
    </RecordLoader>
  );
}
