import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Calculator from 'lucide-react-native/icons/calculator';
import List from 'lucide-react-native/icons/list';
import Package from 'lucide-react-native/icons/package';
import Receipt from 'lucide-react-native/icons/receipt';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

import type { IconGlyph } from '../../components/Icon';
import type { Reader } from '../../storage/database';
import { buildCustomersCsv } from './customerExport.model';
import { buildLinesCsv, buildPaymentsCsv, buildTicketsCsv } from './salesExport.model';
import { buildMovementsCsv, buildStockCsv } from './stockExport.model';
import { buildYearSummaryCsv } from './yearSummary.model';

export interface ExportFile {
  title: string;
  description: string;
  icon: IconGlyph;
  buildCsv(reader: Reader): Promise<string>;
}

export const RECORD_FILES: ExportFile[] = [
  {
    title: 'Customers',
    description: 'Contact details, tags and notes',
    icon: Users,
    buildCsv: buildCustomersCsv,
  },
  {
    title: 'Tickets',
    description: 'Totals, tax, cost and profit',
    icon: Receipt,
    buildCsv: buildTicketsCsv,
  },
  {
    title: 'Ticket lines',
    description: 'Every product on every ticket',
    icon: List,
    buildCsv: buildLinesCsv,
  },
  {
    title: 'Payments',
    description: 'Who paid, when and how',
    icon: Wallet,
    buildCsv: buildPaymentsCsv,
  },
  {
    title: 'Stock',
    description: 'What you have on hand, and its value',
    icon: Package,
    buildCsv: buildStockCsv,
  },
  {
    title: 'Stock history',
    description: 'Every sale, shipment and adjustment',
    icon: ArrowLeftRight,
    buildCsv: buildMovementsCsv,
  },
];

export function defineYearSummaryFile(year: string): ExportFile {
  return {
    title: `${year} summary`,
    description: 'Sales, profit and tax by month',
    icon: Calculator,
    buildCsv: (reader) => buildYearSummaryCsv(reader, year),
  };
}

/** Returns a name such as "dewbook-ticket-lines-2027-03-09.csv". */
export function getExportFileName({ title }: ExportFile, today: string): string {
  return `dewbook-${title.toLowerCase().replaceAll(' ', '-')}-${today}.csv`;
}
