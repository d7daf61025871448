import type {SectionProps} from './controls';

export function CalendarSection(_props: SectionProps) {
  return null;
}
