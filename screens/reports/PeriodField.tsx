import { View } from 'react-native';
import ChoiceChips, { type Choice } from '../../components/ChoiceChips';
import DateTimeField from '../../components/DateTimeField';
import type { PeriodChoice, ReportPeriod } from '../../hooks/reports/useReportPeriod';

const CHOICES: Choice<PeriodChoice>[] = [
  { value: 'last7Days', label: '7 jours' },
  { value: 'last30Days', label: '30 jours' },
  { value: 'thisMonth', label: 'Ce mois-ci' },
  { value: 'lastMonth', label: 'Mois dernier' },
  { value: 'last3Months', label: '3 mois' },
  { value: 'custom', label: 'Dates…' },
];

export default function PeriodField({ period }: { period: ReportPeriod }) {
  const { choice, dates, errorMessage, selectChoice, setCustomDates } = period;
  return (
    <>
      <ChoiceChips label="Période" choices={CHOICES} value={choice} onChange={selectChoice} />
      {choice === 'custom' && (
        <View className="flex-row flex-wrap gap-3">
          <View className="min-w-[165px] flex-1">
            <DateTimeField
              label="Du"
              mode="date"
              value={dates.from}
              onChange={from => setCustomDates({ ...dates, from })}
            />
          </View>
          <View className="min-w-[165px] flex-1">
            <DateTimeField
              label="Au"
              mode="date"
              value={dates.to}
              error={errorMessage}
              onChange={to => setCustomDates({ ...dates, to })}
            />
          </View>
        </View>
      )}
    </>
  );
}
