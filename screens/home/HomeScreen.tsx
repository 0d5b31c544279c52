import upperFirst from 'lodash/upperFirst';
import Info from 'lucide-react-native/icons/info';
import Banner from '../../components/Banner';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import TabHeader from '../../components/TabHeader';
import { useHome } from '../../hooks/home/useHome';
import { useToday } from '../../hooks/useNow';
import { useOnboarding } from '../../hooks/home/useOnboarding';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import { useCurrentUser, useIsManager } from '../../hooks/useUsers';
import { formatLongDate } from '../../utils/dateLabels';
import UnconfirmedNotice from '../cleaning/UnconfirmedNotice';
import NotificationPrompt from '../notifications/NotificationPrompt';
import InspectionFileRow from '../reports/InspectionFileRow';
import DayCard from './DayCard';
import HeroCard from './HeroCard';
import ModuleTiles from './ModuleTiles';
import OnboardingStepRow from './OnboardingStepRow';
import SummaryRow from './SummaryRow';
import SyncBadge from './SyncBadge';
import TodoList from './TodoList';

export default function HomeScreen() {
  const today = useToday();
  const [firstName] = useCurrentUser().displayName.split(' ');
  const refresh = usePullToRefresh();
  const { overview, todoItems, cleaningItems, openAnomalyCount, hasRecords } = useHome();
  const { steps, finishedCount, isOnboarding, isAwaitingSetup, skipStep } = useOnboarding();
  const isManager = useIsManager();
  // Once the team records anything, the day's work comes before the remaining steps.
  const isFirstUse = isOnboarding && !hasRecords;

  const checklist = (
    <RowGroup>
      {steps.map(step => (
        <OnboardingStepRow key={step.name} step={step} onSkip={() => skipStep(step.name)} />
      ))}
    </RowGroup>
  );

  return (
    <Screen
      isWide
      refresh={refresh}
      header={
        <TabHeader
          overline={upperFirst(formatLongDate(today))}
          title={isFirstUse ? 'Bienvenue' : `Bonjour ${firstName}`}
          status={<SyncBadge />}
        />
      }
    >
      {isFirstUse ? (
        <>
          <HeroCard
            ratio={finishedCount / steps.length}
            ringLabel={`${finishedCount}/${steps.length}`}
            title="Préparez votre cuisine"
            subtitle="Partez de nos modèles, puis ajustez ce qui diffère."
          />
          {checklist}
        </>
      ) : (
        <DayCard
          overview={overview}
          openAnomalyCount={openAnomalyCount}
          unconfirmedCount={cleaningItems.filter(item => item.isUnconfirmed).length}
        />
      )}
      {isAwaitingSetup && (
        <Banner
          tone="info"
          icon={Info}
          title="Votre cuisine n’est pas encore configurée."
          message="Demandez à votre responsable d’ajouter les équipements et le plan de nettoyage."
        />
      )}
      <UnconfirmedNotice items={cleaningItems} />
      <TodoList items={todoItems} />
      {!isFirstUse && <NotificationPrompt />}
      {isOnboarding && !isFirstUse && (
        <>
          <SectionHeader
            title="Préparez votre cuisine"
            caption={`${finishedCount} sur ${steps.length}`}
          />
          {checklist}
        </>
      )}
      <SectionHeader title="Registres" />
      <ModuleTiles />
      {!isFirstUse && (
        <RowGroup>
          {isManager && <SummaryRow />}
          <InspectionFileRow />
        </RowGroup>
      )}
    </Screen>
  );
}
