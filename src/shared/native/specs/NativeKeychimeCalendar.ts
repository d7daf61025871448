import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

/** Backs `CalendarReader`. */
export interface Spec extends TurboModule {
  /** Returns `Calendar[]` as JSON. */
  getCalendars(): Promise<string>;
  /** Returns `CalendarEvent[]` as JSON. */
  getEvents(calendarIds: string[], fromMs: number, toMs: number): Promise<string>;
  readonly onCalendarChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeychimeCalendar');
