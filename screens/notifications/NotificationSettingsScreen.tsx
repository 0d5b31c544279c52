import AppText from '../../components/AppText';
import ErrorBanner from '../../components/ErrorBanner';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import SwitchRow from '../../components/SwitchRow';
import { useNotificationKinds } from '../../hooks/notifications/useNotificationKinds';
import { useIsManager } from '../../hooks/useUsers';
import type { ReminderKind } from '../../services/notifications/Reminder';
import EmailAlertsRow from './EmailAlertsRow';
import PermissionStatus from './PermissionStatus';

const REMINDER_OPTIONS: { kind: ReminderKind; label: string; description: string }[] = [
  { kind: 'round', label: 'Tournées', description: 'Quand des relevés sont en retard' },
  { kind: 'recheck', label: 'Recontrôles', description: '30 min après un relevé hors limites' },
  { kind: 'cooling', label: 'Refroidissements', description: 'Après 1 h 30, puis après 2 h' },
  { kind: 'oil', label: 'Huiles de friture', description: '1 h avant la fin du dernier service' },
  {
    kind: 'cleaning',
    label: 'Nettoyage',
    description: 'À l’heure prévue, puis 30 min avant que la tâche soit manquée',
  },
];

export default function NotificationSettingsScreen() {
  const isManager = useIsManager();
  const { isKindEnabled, toggleKind, errorMessage } = useNotificationKinds();

  return (
    <Screen
      header={<StackHeader title="Notifications" subtitle="Alertes et rappels" />}
      footer={errorMessage && <ErrorBanner message={errorMessage} />}
    >
      <PermissionStatus />
      {isManager && (
        <>
          <SectionHeader title="Alertes" />
          <RowGroup>
            <SwitchRow
              label="Nouvelles anomalies"
              description="Température, huile, nettoyage, réception"
              value={isKindEnabled('anomaly')}
              onChange={() => toggleKind('anomaly')}
            />
            <EmailAlertsRow />
          </RowGroup>
          <AppText variant="caption" color="muted" className="px-1">
            Quand Impec est fermé, une alerte peut arriver avec 15 min de retard ou plus, car le
            téléphone décide quand l’application se met à jour.
          </AppText>
        </>
      )}
      <SectionHeader title="Rappels" />
      <RowGroup>
        {REMINDER_OPTIONS.map(({ kind, label, description }) => (
          <SwitchRow
            key={kind}
            label={label}
            description={description}
            value={isKindEnabled(kind)}
            onChange={() => toggleKind(kind)}
          />
        ))}
      </RowGroup>
      {!isManager && (
        <AppText variant="caption" color="muted" className="px-1">
          Vous ne recevez des rappels que les jours où vous ouvrez Impec : votre téléphone reste
          silencieux pendant vos jours de repos.
        </AppText>
      )}
    </Screen>
  );
}
