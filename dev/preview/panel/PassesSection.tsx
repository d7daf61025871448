import type {SectionProps} from './controls';

export function PassesSection(_props: SectionProps) {
  return null;
}
