import {Mutex} from 'async-mutex';
import {millisecondsInMinute} from 'date-fns/constants';
import {selectTemplates} from '../../entities/template';
import {verifyAutomationToken} from '../../features/authorize-automation';
import {
  findLinkedTemplate,
  parseAppLink,
  type PauseLink,
  type TemplateLink,
} from '../../features/follow-link';
import {pauseAlarmsForPeriod} from '../../features/pause-alarms';
import {ActionError, runTemplateAction} from '../../features/run-desktop-action';
import {rescheduleAlarms} from '../../features/schedule-alarms';
import {t} from '../../shared/i18n';
import {logError, type AppThunk} from '../../shared/lib';
import type {LocalNotification} from '../../shared/services';
import {drainEvents, type EventOfType} from './drainEvents';

/** The system can postpone the background task; a desktop action older than this is refused. */
const MAX_ACTION_DELAY_MS = 5 * millisecondsInMinute;

/** Resolves to the notification for the user, or to undefined after a success. */
type RequestThunk = AppThunk<Promise<Omit<LocalNotification, 'id'> | undefined>>;
type AutomationRequest = EventOfType<'automationRequested'>;

const runMutex = new Mutex();

const describeRefusal = (body: string) => ({
  title: t('transfer.automation.notRun'),
  body,
  url: 'keychime://templates',
});

/** Android lets a background app open a screen only through a notification. */
const describeScreenRequest = (url: string) => ({
  title: t('transfer.automation.needsScreenTitle'),
  body: t('transfer.automation.needsScreen'),
  url,
});

const runPauseLink =
  ({period}: PauseLink, {occurredAt}: AutomationRequest): RequestThunk =>
  async dispatch => {
    const isPaused = await dispatch(pauseAlarmsForPeriod(period, occurredAt));
    await dispatch(rescheduleAlarms());
    return isPaused ? undefined : describeRefusal(t('transfer.links.noNextEvent'));
  };

const runActionLink =
  (link: TemplateLink, {url, occurredAt}: AutomationRequest): RequestThunk =>
  async (dispatch, getState, {clock}) => {
    const {template, failureText} = findLinkedTemplate(selectTemplates(getState()), link.template);
    if (!template) {
      return describeRefusal(failureText);
    }
    if (clock.getNow() - occurredAt > MAX_ACTION_DELAY_MS) {
      return describeRefusal(t('transfer.automation.expired'));
    }
    try {
      await dispatch(runTemplateAction({templateId: template.id, content: link.content}));
      return undefined;
    } catch (error) {
      if (!(error instanceof ActionError)) {
        throw error;
      }
      // A tap opens the Fill Sheet, where the user can complete or repeat the action.
      return {title: template.title, body: error.message, url};
    }
  };

const runRequest =
  (request: AutomationRequest): RequestThunk =>
  async dispatch => {
    if (!(await dispatch(verifyAutomationToken(request.token)))) {
      return describeRefusal(t('transfer.automation.wrongToken'));
    }
    const link = parseAppLink(request.url);
    switch (link?.kind) {
      case undefined:
        return describeRefusal(t('transfer.links.unknown'));
      case 'pause':
        return dispatch(runPauseLink(link, request));
      case 'run':
        return dispatch(runActionLink(link, request));
      default:
        return describeScreenRequest(request.url);
    }
  };

/** Runs each queued request once. It settles only after requests that an earlier call started. */
export const runAutomationRequests =
  (): AppThunk =>
  (dispatch, _getState, {nativeEvents, notifications}) =>
    runMutex.runExclusive(async () => {
      for (const request of await drainEvents(nativeEvents, ['automationRequested'])) {
        const message = await dispatch(runRequest(request)).catch(error => {
          logError(error);
          return {
            ...describeRefusal(t('transfer.automation.failed')),
            title: t('transfer.automation.failedTitle'),
          };
        });
        if (message) {
          // Equal messages share an id, so repeated requests produce one notification.
          await notifications
            .showNotification({id: `automation:${message.url}:${message.body}`, ...message})
            .catch(logError);
        }
      }
    });
