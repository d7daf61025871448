import type {SectionProps} from './controls';

export function TransferSection(_props: SectionProps) {
  return null;
}
