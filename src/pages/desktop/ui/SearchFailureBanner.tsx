import {describeDesktopError} from '../../../entities/desktop';
import {t} from '../../../shared/i18n';
import {Banner, Chip} from '../../../shared/ui';
import type {DesktopSearch} from '../model/useDesktopSearch';

type Props = {desktopName: string; search: DesktopSearch};

export function SearchFailureBanner({desktopName, search}: Props) {
  return (
    <Banner
      isError
      title={t('desktop.search.failedTitle')}
      message={describeDesktopError(search.error, desktopName)}>
      <Chip label={t('common.retry')} onPress={search.retrySearch} />
    </Banner>
  );
}
