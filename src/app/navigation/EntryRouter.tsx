import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useStore} from 'react-redux';
import {selectTemplates} from '../../entities/template';
import type {PauseLink} from '../../features/follow-link';
import {logError} from '../../shared/lib';
import type {ScreenProps} from '../../shared/navigation';
import {useServices} from '../../shared/services';
import {useSnackbar} from '../../shared/ui';
import {drainEvents} from '../entry/drainEvents';
import {PauseConfirmation} from '../entry/PauseConfirmation';
import {ENTRY_EVENT_TYPES, routeEntryEvent} from '../entry/routeEntryEvent';

/** Opens the links, files and content that other apps queue, also from before the app started. */
export function EntryRouter() {
  const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();
  const isFocused = useIsFocused();
  const store = useStore<RootState>();
  const {nativeEvents, appLifecycle} = useServices();
  const showMessage = useSnackbar();
  const [pausePeriod, setPausePeriod] = useState<PauseLink['period']>();

  useEffect(() => {
    async function routePendingEvents() {
      for (const event of await drainEvents(nativeEvents, ENTRY_EVENT_TYPES)) {
        const context = {
          navigation,
          templates: selectTemplates(store.getState()),
          showWarning: (text: string) => showMessage({text, isError: true}),
          requestPause: setPausePeriod,
        };
        routeEntryEvent(context, event);
      }
    }
    const checkQueue = () => routePendingEvents().catch(logError);

    checkQueue();
    // The iOS share extension queues from its own process, which emits nothing in this one.
    const subscriptions = [
      nativeEvents.onEventQueued(checkQueue),
      appLifecycle.onForeground(checkQueue),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [appLifecycle, nativeEvents, navigation, showMessage, store]);

  // A dialog below another screen would still take Android's Back button and be dismissed unseen.
  return (
    isFocused &&
    pausePeriod && (
      <PauseConfirmation period={pausePeriod} onClose={() => setPausePeriod(undefined)} />
    )
  );
}
