import History from 'lucide-react-native/icons/history';
import { memo } from 'react';
import ListRow from '../../components/ListRow';
import { MODULE_STYLES } from '../../components/moduleStyles';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {
  formatRegisterContents,
  REGISTER_NAMES,
  REGISTERS,
} from '../../services/reports/registers';
import type { ReportData } from '../../services/reports/reportData';
import { formatAnnexContents } from '../../services/reports/sections/annex';

function InspectionContents({ data }: { data: ReportData }) {
  return (
    <>
      <SectionHeader title="Dans le dossier" />
      <RowGroup>
        {REGISTER_NAMES.map(name => (
          <ListRow
            key={name}
            icon={MODULE_STYLES[name].icon}
            tone={MODULE_STYLES[name].tone}
            title={REGISTERS[name].title}
            subtitle={formatRegisterContents(data, name)}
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
