import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { formatPercent } from '../../domain/frenchFormat';

const LABEL = 'Préparation du document';

interface ExportProgressProps {
  percent: number;
  onCancel: () => void;
}

/** « Annuler » is above the bar, not where the export button was, so a double tap does not cancel. */
export default function ExportProgress({ percent, onCancel }: ExportProgressProps) {
  return (
    <View className="pb-7">
      <View className="flex-row items-center gap-2">
        <AppText
          variant="strong"
          className="flex-1"
        >{`Préparation… ${formatPercent(percent)}`}</AppText>
        <Button isCompact variant="text" label="Annuler" className="-mr-3" onPress={onCancel} />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={LABEL}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 rounded-full bg-border"
      >
        <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
