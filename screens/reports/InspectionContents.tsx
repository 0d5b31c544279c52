import History from 'lucide-react-native/icons/history';
import { memo } from 'react';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import { REGISTER_NAMES, REGISTERS } from '../../services/reports/registers';
import type { ReportData } from '../../services/reports/reportData';
import { formatAnnexContents } from '../../services/reports/sections/annex';
import { REGISTER_APPEARANCES } from './registerAppearance';

function InspectionContents({ data }: { data: ReportData }) {
  return (
    <>
      <SectionHeader title="Dans le dossier" />
      <RowGroup>
        {REGISTER_NAMES.map(name => (
          <ListRow
            key={name}
            {...REGISTER_APPEARANCES[name]}
            title={REGISTERS[name].title}
            subtitle={REGISTERS[name].formatContents(data)}
          />
        ))}
        <ListRow
          icon={History}
          tone="neutral"
          title="Annexe"
          subtitle={formatAnnexContents(data)}
        />
      </RowGroup>
    </>
  );
}

export default memo(InspectionContents);
