import type { ScreenProps } from '../../navigation/types';
import RecordLoader from '../records/RecordLoader';
import LabelForm from './LabelForm';

export default function LabelFormScreen(props: ScreenProps<'LabelForm'>) {
  const labelId = props.route.params?.labelId;
  if (!labelId) {
    return <LabelForm {...props} />;
  }
  return (
    <RecordLoader table="labelPhotos" recordId={labelId}>
      {label => <LabelForm {...props} label={label} />}
    </RecordLoader>
  );
}
