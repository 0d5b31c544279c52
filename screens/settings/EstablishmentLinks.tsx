import { useNavigation } from '@react-navigation/native';
import minBy from 'lodash/minBy';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Users from 'lucide-react-native/icons/users';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { hasClosureEnded } from '../../domain/calendar';
import { formatCalendarSummary } from '../../domain/calendarLabels';
import { formatCount } from '../../domain/frenchFormat';
import {
  useCurrentCalendar,
  useEstablishmentClosures,
} from '../../hooks/settings/useCalendarSettings';
import { useEstablishment } from '../../hooks/useEstablishment';
import { useToday } from '../../hooks/useNow';
import { useMembers } from '../../hooks/settings/useTeam';
import { formatClosureDates } from '../../utils/closureLabels';

export default function EstablishmentLinks() {
  const navigation = useNavigation();
  const establishment = useEstablishment();
  const calendar = useCurrentCalendar();
  const today = useToday();
  const memberCount = useMembers().filter(member => member.active).length;
  const nextClosure = minBy(
    useEstablishmentClosures().filter(closure => !hasClosureEnded(closure, today)),
    closure => closure.startDate,
  );
  return (
    <RowGroup>
      <ListRow
        icon={ChefHat}
        title="Établissement"
        subtitle={establishment.name}
        onPress={() => navigation.navigate('EstablishmentSettings')}
      />
      <ListRow
        icon={CalendarDays}
        title="Jours et services"
        subtitle={formatCalendarSummary(calendar)}
        onPress={() => navigation.navigate('CalendarSettings')}
      />
      <ListRow
        icon={CalendarOff}
        tone="warning"
        title="Fermetures"
        subtitle={nextClosure ? formatClosureDates(nextClosure) : 'Aucune à venir'}
        onPress={() => navigation.navigate('ClosureList')}
      />
      <ListRow
        icon={Refrigerator}
        tone="info"
        title="Équipements"
        subtitle="Frigos, congélateurs, friteuses"
        onPress={() => navigation.navigate('EquipmentList')}
      />
      <ListRow
        icon={Thermometer}
        tone="info"
        title="Limites de température"
        subtitle="Livraisons et service"
        onPress={() => navigation.navigate('LimitSettings')}
      />
      <ListRow
        icon={Users}
        tone="success"
        title="Équipe"
        subtitle={formatCount(memberCount, 'membre')}
        onPress={() => navigation.navigate('Team')}
      />
    </RowGroup>
  );
}
