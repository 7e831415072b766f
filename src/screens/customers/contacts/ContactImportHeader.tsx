import { StackHeader } from '../../../components/Headers';

export function ContactImportHeader({ subtitle }: { subtitle?: string }) {
  return <StackHeader isClose title="Import contacts" subtitle={subtitle} />;
}
