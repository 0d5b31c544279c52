import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import upperFirst from 'lodash/upperFirst';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Droplet from 'lucide-react-native/icons/droplet';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconSquare from '../../components/IconSquare';
import type { FryerState } from '../../services/selectors/oil';
import { formatOilAge } from '../../utils/oilLabels';
import RecordMarks from '../records/RecordMarks';
import BathSummary from './BathSummary';
import FryerActions from './FryerActions';
import { getFryerBadge } from './oilAppearance';

function FryerCard({ state }: { state: FryerState }) {
  const navigation = useNavigation();
  const { fryer, bath, status, ageDays } = state;
  const lastLog = bath.checks.at(-1) ?? bath.startChange;
  return (
    <Card>
      <Pressable
        role="button"
        accessibilityHint="Ouvre le suivi de la friteuse"
        className="gap-2 active:opacity-60"
        onPress={() => navigation.navigate('FryerDetail', { fryerId: fryer.id })}
      >
        <View className="flex-row items-center gap-3">
          <IconSquare icon={Droplet} tone={status === 'change_required' ? 'danger' : 'warning'} />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
            <View className="max-w-full">
              <AppText variant="strong">{fryer.name}</AppText>
              <View className="flex-row items-center gap-0.5">
                <AppText variant="caption" color="muted">
                  {upperFirst(formatOilAge(ageDays))}
                </AppText>
                <Icon icon={ChevronRight} color="muted" size={14} />
              </View>
            </View>
            <Badge {...getFryerBadge(state)} />
          </View>
        </View>
        <BathSummary state={state} />
        {lastLog && <RecordMarks table="oilLogs" record={lastLog} />}
      </Pressable>
      <FryerActions state={state} />
    </Card>
  );
}

// Each oil save rebuilds every state, so the props are compared by value.
export default memo(FryerCard, isEqual);
