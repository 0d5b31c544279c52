import { Fragment } from 'react';
import DetailRow from '../../components/DetailRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import { formatThreshold } from '../../domain/frenchFormat';
import { useEstablishment } from '../../hooks/useEstablishment';
import { useIsManager } from '../../hooks/useUsers';
import { LIMIT_SECTIONS } from './limitSections';
import LimitsForm from './LimitsForm';
import ReadOnlyBanner from './ReadOnlyBanner';
import UnsentChangeBanner from './UnsentChangeBanner';

export default function LimitsScreen() {
  const establishment = useEstablishment();
  const isManager = useIsManager();
  if (isManager) {
    return <LimitsForm />;
  }
  return (
    <Screen header={<StackHeader title="Limites de température" />}>
      <ReadOnlyBanner />
      <UnsentChangeBanner table="establishments" rowId={establishment.id} />
      {LIMIT_SECTIONS.map(({ title, fields }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <RowGroup>
            {fields.map(({ name, label, bound }) => (
              <DetailRow
                key={name}
                label={label}
                value={`${formatThreshold(establishment[name])} ${bound}`}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
