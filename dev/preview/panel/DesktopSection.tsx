import type {SectionProps} from './controls';

export function DesktopSection(_props: SectionProps) {
  return null;
}
