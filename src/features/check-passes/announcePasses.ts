import {formatShortDateTime, isKnownDate} from '../../entities/desktop';
import {isUpdatedPass, selectPasses, updatePasses, type Pass} from '../../entities/pass';
import {t} from '../../shared/i18n';
import type {AppThunk} from '../../shared/lib';
import type {RegionalSettings} from '../../shared/services';

function describeSinglePass(pass: Pass, now: number, settings: RegionalSettings) {
  const titleKey = isUpdatedPass(pass) ? 'updateTitle' : 'newTitle';
  const summary = isKnownDate(pass.relevantAt)
    ? t('passes.notification.datedSummary', {
        title: pass.title,
        dateTime: formatShortDateTime(pass.relevantAt, now, settings),
      })
    : pass.title;
  return {
    title: t(`passes.notification.${titleKey}`, {kind: t(`passes.kinds.${pass.kind}`)}),
    body: t('passes.notification.body', {summary}),
  };
}

function describePassGroup(passes: Pass[]) {
  return {
    title: t('passes.notification.groupTitle', {count: passes.length}),
    body: passes.map(({title}) => title).join('\n'),
  };
}

/** Shows one notification for all passes that have had none. Calls must not overlap. */
export const announcePasses =
  (): AppThunk =>
  async (dispatch, getState, {clock, device, notifications, permissions}) => {
    const passes = selectPasses(getState()).filter(({isAnnounced}) => !isAnnounced);
    const [newestPass] = passes;
    if (!newestPass) {
      return;
    }
    const content =
      passes.length === 1
        ? describeSinglePass(newestPass, clock.getNow(), device.getRegionalSettings())
        : describePassGroup(passes);
    try {
      await notifications.showNotification({
        ...content,
        id: `pass/${newestPass.id}`,
        url: 'keychime://passes',
      });
    } catch (error) {
      // iOS rejects without the permission. Any other failure is retried by the next check.
      if ((await permissions.getStatus('notifications')) === 'granted') {
        throw error;
      }
    }
    await dispatch(updatePasses(passes, {isAnnounced: true}));
  };
