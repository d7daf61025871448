import {shallowEqual} from 'react-redux';
import {z} from 'zod';
import {createStoredSlice} from '../../../shared/lib';
import type {CalendarEvent} from '../../../shared/services';
import {mergePause, type Pause} from './pause';

const pauseSchema: z.ZodType<Pause> = z.object({
  scope: z.enum(['event', 'all']),
  eventId: z.string().optional(),
  duplicateKey: z.string().optional(),
  seriesId: z.string().optional(),
  eventTitle: z.string().optional(),
  from: z.number(),
  until: z.number(),
});

const slice = createStoredSlice({
  name: 'pauses',
  storageName: 'deviceStorage',
  schema: z.array(pauseSchema),
  initialState: [],
});

export const {reducer: pausesReducer, loadState: loadPauses} = slice;

export const addPause = (pause: Pause, events: CalendarEvent[]) =>
  slice.updateState(pauses => mergePause(pauses, pause, events));

export const removePause = (removedPause: Pause) =>
  slice.updateState(pauses => pauses.filter(pause => !shallowEqual(pause, removedPause)));

export const selectPauses = (state: RootState) => state.pauses;
